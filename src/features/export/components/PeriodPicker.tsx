import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../providers/services/useServices';
import { formatMonth, getToday } from '../../../shared/format/dates';
import { Card } from '../../../shared/ui/Card';
import { DateField } from '../../../shared/ui/DateField';
import { FilterChip } from '../../../shared/ui/FilterChip';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { type DateRange, type ExportPeriod, getMonthRange, PERIOD_TYPES, setRangeDate } from '../exportPeriod';

const RANGE_DATE_NAMES = ['fromDate', 'toDate'] as const;

interface RangeControlProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

interface PeriodPickerProps {
  period: ExportPeriod;
  onChange: (changes: Partial<ExportPeriod>) => void;
}

function MonthStepper({ range: { fromDate, toDate }, onChange }: RangeControlProps): ReactElement {
  const { t } = useTranslation('export');

  return (
    <Card className="min-h-14 flex-row items-center px-1.5">
      <IconButton
        icon="chevron-back"
        color="link"
        label={t('previousMonth')}
        onPress={() => onChange(getMonthRange(fromDate, -1))}
      />
      <Text variant="subheading" aria-live="polite" className="flex-1 text-center capitalize">
        {formatMonth(fromDate)}
      </Text>
      <IconButton
        icon="chevron-forward"
        color="link"
        label={t('nextMonth')}
        disabled={toDate >= getToday()}
        onPress={() => onChange(getMonthRange(fromDate, 1))}
      />
    </Card>
  );
}

function RangeFields({ range, onChange }: RangeControlProps): ReactElement {
  const { t } = useTranslation('export');
  const { DatePicker } = useServices();

  return (
    <Card className="flex-row flex-wrap gap-3 p-3">
      {RANGE_DATE_NAMES.map((name) => (
        <View key={name} className="min-w-[45%] grow">
          <DateField
            DatePicker={DatePicker}
            label={t(name)}
            value={range[name]}
            onChange={(date) => onChange(setRangeDate(range, name, date))}
          />
        </View>
      ))}
    </Card>
  );
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('export');

  function selectType(type: ExportPeriod['type']): void {
    onChange(type === 'month' ? { type, ...getMonthRange(period.fromDate) } : { type });
  }

  return (
    <View className="-mt-1 gap-2">
      <View role="radiogroup" aria-label={t('period')} className="flex-row flex-wrap gap-x-2">
        {PERIOD_TYPES.map((type) => (
          <FilterChip
            key={type}
            label={t(`periodTypes.${type}`)}
            isSelected={type === period.type}
            onPress={() => selectType(type)}
          />
        ))}
      </View>
      {period.type === 'month' && <MonthStepper range={period} onChange={onChange} />}
      {period.type === 'range' && <RangeFields range={period} onChange={onChange} />}
    </View>
  );
}
