import { firstDayOf, nextMonth, previousMonth, type Month } from '@belfry/core/events/calendar';
import { capitalised } from '@belfry/core/text/capitalised';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { Heading } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { eventStrings } from './strings';

export function MonthBar({ month, onChange }: { month: Month; onChange(month: Month): void }): ReactNode {
  const t = useStrings(eventStrings);
  return (
    <Inline>
      <IconButton
        icon="chevron-back"
        colour="action"
        label={t('previousMonth')}
        onPress={() => onChange(previousMonth(month))}
      />
      <Heading variant="title" grow centred aria-live="polite">
        {capitalised(useFormats().day(firstDayOf(month), 'month'))}
      </Heading>
      <IconButton
        icon="chevron-forward"
        colour="action"
        label={t('nextMonth')}
        onPress={() => onChange(nextMonth(month))}
      />
    </Inline>
  );
}
