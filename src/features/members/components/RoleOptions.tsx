import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api/schemas';
import { IconTile } from '../../../shared/ui/IconTile';
import { RadioRow } from '../../../shared/ui/RadioRow';
import { ROLE_TONES } from '../../../shared/ui/RolePill';
import { RowGroup } from '../../../shared/ui/RowGroup';

const ROLE_ICONS = { owner: 'key-outline', operator: 'card-outline', processor: 'eye-outline' } as const;

interface RoleOptionsProps<Role> {
  roles: readonly Role[];
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleOptions<Role extends Schemas['Member']['role']>(props: RoleOptionsProps<Role>): ReactElement {
  const { t } = useTranslation(['members', 'common']);

  return (
    <View role="radiogroup" aria-label={t('role')}>
      <RowGroup>
        {props.roles.map((option) => {
          const role: Schemas['Member']['role'] = option;
          return (
            <RadioRow
              key={role}
              title={t(`common:roles.${role}`)}
              description={t(`roleDescriptions.${role}`)}
              leading={<IconTile icon={ROLE_ICONS[role]} tone={ROLE_TONES[role]} />}
              isSelected={role === props.value}
              onPress={() => props.onChange(option)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}
