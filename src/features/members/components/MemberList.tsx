import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../providers/session/useSession';
import type { Schemas } from '../../../shared/api/schemas';
import { formatDate } from '../../../shared/format/dates';
import { Avatar } from '../../../shared/ui/Avatar';
import { ROLE_TONES, RolePill } from '../../../shared/ui/RolePill';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Sheet } from '../../../shared/ui/Sheet';
import { MemberForm } from './MemberForm';
import { PersonRow } from './PersonRow';

interface MemberListProps {
  companyId: string;
  members: Schemas['Member'][];
}

export function MemberList({ companyId, members }: MemberListProps): ReactElement {
  const { t } = useTranslation('members');
  const { userId } = useSession();
  const [editedMember, setEditedMember] = useState<Schemas['Member'] | null>(null);
  const closeSheet = (): void => setEditedMember(null);

  return (
    <>
      <RowGroup label={t('members', { memberCount: members.length })}>
        {members.map((member) => {
          const { email, role } = member;
          const isCurrentUser = member.userId === userId;
          return (
            <PersonRow
              key={member.userId}
              email={email}
              description={isCurrentUser ? t('you') : t('joined', { date: formatDate(member.createdAt) })}
              leading={<Avatar name={email} tone={ROLE_TONES[role]} />}
              pill={<RolePill role={role} />}
              menu={
                isCurrentUser ? undefined : { label: t('manage', { email }), onPress: () => setEditedMember(member) }
              }
            />
          );
        })}
      </RowGroup>
      <Sheet isOpen={editedMember !== null} onClose={closeSheet} title={editedMember?.email ?? ''}>
        {editedMember && <MemberForm companyId={companyId} member={editedMember} onDone={closeSheet} />}
      </Sheet>
    </>
  );
}
