import { clockTimeOf, dayOf } from '@belfry/core/time/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { commonStrings } from '@/constants/strings';
import { useFormats, useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { Button } from '../Button';
import { PickerOpener } from '../Select';
import { Sheet } from '../Sheet';

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm. */
  value: string | null;
  onChange(value: string | null): void;
}

/** The system's date or time picker. It runs in UTC, so that the phone's own zone shifts nothing. */
export function MomentInput({ mode, label, value, onChange }: MomentInputProps): ReactNode {
  const t = useStrings(commonStrings);
  const formats = useFormats();
  const language = useLanguage();
  const { timeZone } = useTown();
  const [picking, setPicking] = useState<Date | null>(null);
  const isDate = mode === 'date';

  function finish(picked?: Date): void {
    setPicking(null);
    if (picked) onChange((isDate ? dayOf : clockTimeOf)(picked, 'UTC'));
  }

  function open(): void {
    const start = new Date(
      isDate ? `${value ?? dayOf(new Date(), timeZone)}T12:00Z` : `2024-01-01T${value ?? '09:00'}Z`,
    );
    if (Platform.OS === 'ios') return setPicking(start);
    // As a component, Android's dialog would go back to its first value each time that the form renders.
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      timeZoneName: 'UTC',
      value: start,
      onChange: ({ type }, picked) => finish(type === 'set' ? picked : undefined),
    });
  }

  return (
    <>
      <PickerOpener
        label={label}
        shown={value ? (isDate ? formats.day(value) : value) : undefined}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={open}
      />
      {picking && (
        <Sheet title={label} onClose={() => finish()}>
          <DateTimePicker
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            locale={language}
            timeZoneName="UTC"
            value={picking}
            onChange={(_, picked) => setPicking(picked ?? picking)}
          />
          <Button label={t('done')} onPress={() => finish(picking)} />
        </Sheet>
      )}
    </>
  );
}
