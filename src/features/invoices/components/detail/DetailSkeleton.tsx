import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../shared/ui/Card';
import { Skeleton } from '../../../../shared/ui/Skeleton';

export function DetailSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      <Card className="gap-3 p-4">
        <Skeleton className="h-3 w-28" />
        <Skeleton className="h-9 w-48" />
        <Skeleton className="h-3 w-56" />
        <Skeleton className="mt-5 h-4 w-24" />
      </Card>
      <Card className="gap-7 p-4">
        <Skeleton className="h-4" />
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-4 w-4/5" />
        <Skeleton className="h-4 w-2/3" />
      </Card>
      <Card className="p-4">
        <Skeleton className="h-44" />
      </Card>
    </View>
  );
}
