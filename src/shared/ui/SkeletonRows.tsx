import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-2">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} variant="row" className="flex-row items-center gap-3 p-4">
          <Skeleton className="h-[42px] w-[42px] rounded-[14px]" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3.5 w-4/5" />
            <Skeleton className="h-3 w-1/2" />
          </View>
          <Skeleton className="h-3.5 w-16" />
        </Card>
      ))}
    </View>
  );
}
