import { entriesIn, monthOf, type DayEntry } from '@belfry/core/events/calendar';
import { capitalised } from '@belfry/core/text/capitalised';
import { fold } from '@belfry/core/text/search';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Chips, type Option } from '@/components/Chips';
import { Pill } from '@/components/Pill';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { commonStrings } from '@/constants/strings';
import { useFeature, useFormats, useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { useEventsOf } from './events.service';
import { MonthBar } from './MonthBar';
import { eventStrings } from './strings';
import { useEventTimes } from './useEventTimes';

/** Staff type categories freely, so "Sport" and "sport" are one. */
function categoriesOf(entries: readonly DayEntry[]): Option<string>[] {
  const labels = new Map(entries.map(({ event }) => [fold(event.category), capitalised(event.category)]));
  labels.delete('');
  return [...labels].sort().map(([value, label]) => ({ value, label }));
}

function EntryRow({ entry }: { entry: DayEntry }): ReactNode {
  const { id, title, place, category } = entry.event;
  return (
    <Row
      title={title}
      subtitle={[useEventTimes().hoursOf(entry), place]}
      trailing={category ? <Pill tone="action" label={category} /> : null}
      onPress={() => router.push(`/events/${id}`)}
    />
  );
}

export function EventsScreen(): ReactNode {
  const t = useStrings(eventStrings);
  const common = useStrings(commonStrings);
  const formats = useFormats();
  const { timeZone } = useTown();
  const { label, icon } = useFeature('events');
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [withEarlier, setWithEarlier] = useState(false);
  const [chosen, choose] = useState('');

  const events = useEventsOf(month);
  const whole = entriesIn(month, events.data ?? [], timeZone);
  const entries = withEarlier || month !== monthOf(today) ? whole : whole.filter(({ day }) => day >= today);
  const hidesEarlier = entries.length < whole.length;
  const categories = categoriesOf(entries);
  const category = categories.some(({ value }) => value === chosen) ? chosen : '';

  function headingOf(entry: DayEntry): string {
    const day = formats.day(entry.day, 'weekday');
    return entry.day === today ? t('today', { day }) : capitalised(day);
  }

  return (
    <Screen title={label} scroll={false}>
      <QueryList<DayEntry>
        query={events}
        items={category ? entries.filter(({ event }) => fold(event.category) === category) : entries}
        keyOf={({ day, event }) => day + event.id}
        sectionOf={headingOf}
        header={
          <>
            <MonthBar month={month} onChange={setMonth} />
            {categories.length > 0 && (
              <Chips
                label={t('category')}
                options={[{ value: '', label: common('all') }, ...categories]}
                value={category}
                onChange={choose}
              />
            )}
            {hidesEarlier && (
              <Button kind="plain" label={t('earlier')} onPress={() => setWithEarlier(true)} />
            )}
          </>
        }
        empty={{ icon, title: t(hidesEarlier ? 'noMore' : 'empty'), hint: t('emptyHint') }}
        renderItem={(entry) => <EntryRow entry={entry} />}
      />
    </Screen>
  );
}
