import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from './copyText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { ValueRow } from './ValueRow';

interface CopyRowProps {
  label: string;
  value: string;
  /** The clipboard text, when it differs from the displayed value. */
  copyValue?: string;
}

export function CopyRow({ label, value, copyValue = value }: CopyRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable aria-label={`${t('actions.copy', { label })}, ${value}`} onPress={() => copyText(label, copyValue)}>
      <ValueRow label={label} value={value} trailing={<Icon name="copy-outline" size={18} color="link" />} />
    </Touchable>
  );
}
