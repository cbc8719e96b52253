import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../providers/session/useSession';
import { getMembersQuery } from '../../../shared/api/memberRequests';
import type { Schemas } from '../../../shared/api/schemas';
import { Avatar } from '../../../shared/ui/Avatar';
import { QueryState } from '../../../shared/ui/QueryState';
import { ROLE_TONES } from '../../../shared/ui/RolePill';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SkeletonRows } from '../../../shared/ui/SkeletonRows';
import { Text } from '../../../shared/ui/Text';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { useConfirm } from '../../../shared/ui/useConfirm';
import { usePromoteMember } from '../api/settingsMutations';

interface OwnerCandidateListProps {
  companyId: string;
  onPromoted: () => void;
}

/** The members who can become the next owner of companyId. */
export function OwnerCandidateList({ companyId, onPromoted }: OwnerCandidateListProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { api, userId: currentUserId } = useSession();
  const confirm = useConfirm();
  const promotion = usePromoteMember(companyId);
  const candidatesQuery = useQuery({
    ...getMembersQuery(api, companyId),
    refetchOnMount: 'always',
    select: ({ items }) => items.filter(({ userId }) => userId !== currentUserId),
  });

  async function promoteMember({ userId, email }: Schemas['Member']): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common:promotion.title'),
      message: t('common:promotion.message', { email }),
      confirmLabel: t('common:promotion.confirm'),
    });
    if (!isConfirmed) return;
    promotion.mutate(userId, {
      onSuccess: () => {
        showToast({ message: t('deletion.ownershipTransferred', { email }), tone: 'success' });
        onPromoted();
      },
      onError: showErrorToast,
    });
  }

  return (
    <QueryState query={candidatesQuery} skeleton={<SkeletonRows rowCount={2} />}>
      {(candidates) =>
        candidates.length === 0 ? (
          <Text color="secondary">{t('deletion.noCandidates')}</Text>
        ) : (
          <RowGroup>
            {candidates.map((member) => (
              <Row
                key={member.userId}
                title={member.email}
                description={t(`common:roles.${member.role}`)}
                leading={<Avatar name={member.email} tone={ROLE_TONES[member.role]} />}
                disabled={promotion.isPending}
                onPress={() => void promoteMember(member)}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryState>
  );
}
