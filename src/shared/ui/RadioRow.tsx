import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends Pick<RowProps, 'title' | 'description' | 'leading' | 'disabled'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  const icon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<Icon name={icon} size={24} color={isSelected ? 'link' : 'caption'} />}
    />
  );
}
