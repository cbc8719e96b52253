import type { ReactElement } from 'react';
import type { Schemas } from '../../../shared/api/schemas';
import { Avatar } from '../../../shared/ui/Avatar';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { useSetCompanyNotifications } from '../api/settingsMutations';

export function CompanyNotificationSwitch({ company }: { company: Schemas['Company'] }): ReactElement {
  const update = useSetCompanyNotifications(company.id);

  return (
    <SwitchRow
      title={company.name}
      leading={<Avatar name={company.name} shape="square" />}
      value={update.isPending ? update.variables : company.notificationsEnabled}
      onValueChange={(isEnabled) => update.mutate(isEnabled)}
    />
  );
}
