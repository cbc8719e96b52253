import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/ui/Button';
import { Spinner } from '../../../../shared/ui/Spinner';
import { Text } from '../../../../shared/ui/Text';

interface NextPageStatusProps {
  query: Pick<UseInfiniteQueryResult, 'isFetching' | 'isError'>;
  onRetry: () => void;
}

/** The end of a list that has more pages on the server. */
export function NextPageStatus({ query, onRetry }: NextPageStatusProps): ReactElement {
  const { t } = useTranslation('invoices');

  if (query.isFetching) return <Spinner />;
  return (
    <>
      {query.isError && (
        <Text variant="caption" color="caption">
          {t('inbox.nextPageFailed')}
        </Text>
      )}
      <Button variant="link" size="small" label={t('inbox.showOlder')} onPress={onRetry} />
    </>
  );
}
