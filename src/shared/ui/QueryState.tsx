import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiError } from '../api/apiError';
import { getErrorMessage } from '../format/errorMessage';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';
import { Spinner } from './Spinner';

const SPINNER_DELAY_MS = 2_000;

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

function LoadingState({ children }: { children: ReactNode }): ReactElement {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View className="grow gap-3">
      {isSlow && <Spinner />}
      {children}
    </View>
  );
}

/** Renders the data of query when there is any, even stale, and otherwise its loading, offline or error state. */
export function QueryState<Data>({ query, skeleton = <SkeletonRows />, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const onRetry = (): void => void query.refetch();

  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return <LoadingState>{skeleton}</LoadingState>;

  const errorKind = query.error instanceof ApiError ? query.error.kind : null;
  if (errorKind === 'network') {
    const message = t('states.offlineMessage');
    return (
      <ErrorState icon="cloud-offline-outline" title={t('states.offlineTitle')} message={message} onRetry={onRetry} />
    );
  }
  // The HTTP client ends a request after 15 s.
  if (errorKind === 'timeout') {
    return (
      <ErrorState
        icon="time-outline"
        title={t('states.slowTitle')}
        message={t('states.slowMessage')}
        onRetry={onRetry}
      />
    );
  }
  return <ErrorState message={getErrorMessage(query.error)} onRetry={onRetry} />;
}
