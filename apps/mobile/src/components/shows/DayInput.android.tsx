import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf, noonOf } from '@notebook/domain/time/day';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { DayInputProps } from './DayInput';
import { dayText } from './showText';

export function DayInput({ value, onChange, testID }: DayInputProps) {
  const { t } = useTranslation('shows');
  return (
    <Button
      variant="neutral"
      icon="calendar-outline"
      label={dayText(value)}
      aria-label={t('show.dateNamed', { date: dayText(value) })}
      testID={testID}
      onPress={() =>
        DateTimePickerAndroid.open({
          mode: 'date',
          value: new Date(noonOf(value)),
          onValueChange: (_event, date) => onChange(dayOf(date.getTime())),
        })
      }
    />
  );
}
