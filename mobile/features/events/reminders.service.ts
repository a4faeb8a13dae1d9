import { isUsable } from '@belfry/core/config/availability';
import { lookUpEvents, MOST_LOOKED_UP, type EventOutline } from '@belfry/core/events/api';
import { reminderTimeOf } from '@belfry/core/events/calendar';
import { MINUTE } from '@belfry/core/time/days';
import { useQuery } from '@tanstack/react-query';
import { useFeature, useFormats } from '@/hooks/useConfig';
import { request } from '@/services/api';
import { useReminders } from '@/services/notifications/reminders';
import { savedStore } from '@/store/savedStore';

/** The events to be reminded of, as last seen, the soonest first. The server never stores this. */
const useReminded = savedStore<{ events: EventOutline[] }>('remindedEvents', { events: [] });

const change = (edit: (events: EventOutline[]) => EventOutline[]): void =>
  void useReminded.setState(({ events }) => ({
    events: edit(events).sort((one, other) => reminderTimeOf(one) - reminderTimeOf(other)),
  }));

export const useIsReminded = (id: string): boolean =>
  useReminded(({ events }) => events.some((event) => event.id === id));

export const setReminded = ({ id, title, place, startsAt }: EventOutline, wanted: boolean): void =>
  change((events) =>
    events.filter((event) => event.id !== id).concat(wanted ? { id, title, place, startsAt } : []),
  );

/** Takes in the events that have moved, and forgets those that are deleted or past. */
async function followChanges(signal: AbortSignal): Promise<number> {
  const asked = useReminded
    .getState()
    .events.slice(0, MOST_LOOKED_UP)
    .map(({ id }) => id);
  const { items } = await request(lookUpEvents, { query: { ids: asked.join() }, signal });
  change((events) =>
    events.flatMap((event) => (asked.includes(event.id) ? items.filter(({ id }) => id === event.id) : event)),
  );
  return items.length;
}

export function useEventReminders(): void {
  const formats = useFormats();
  const { events } = useReminded();
  useQuery({
    queryKey: [lookUpEvents.path],
    queryFn: ({ signal }) => followChanges(signal),
    enabled: isUsable(useFeature('events').availability) && events.length > 0,
    refetchInterval: MINUTE,
  });
  useReminders(
    'events',
    events.map((event) => ({
      id: event.id,
      at: reminderTimeOf(event),
      title: event.title,
      body: [formats.dateTime(event.startsAt, 'weekday'), event.place].filter(Boolean).join(' · '),
      link: `/events/${event.id}`,
    })),
  );
}
