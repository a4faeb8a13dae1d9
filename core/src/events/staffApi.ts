import { z } from 'zod';
import { staffResource } from '../api/resource';
import { optionalPosition, wholePosition } from '../geo/fields';
import { endsBeforeItStarts } from '../validation/calendar';
import { instant, line, says, text } from '../validation/fields';
import { townEvent } from './api';

export const EVENT_TEXT_MAX = { title: 200, description: 10_000, place: 200, category: 40 } as const;

const eventInput = z
  .object({
    title: line(1, EVENT_TEXT_MAX.title),
    description: text(0, EVENT_TEXT_MAX.description).default(''),
    place: line(0, EVENT_TEXT_MAX.place).default(''),
    category: line(0, EVENT_TEXT_MAX.category).default(''),
    ...optionalPosition,
    startsAt: instant,
    endsAt: instant,
  })
  .check(wholePosition)
  .refine(({ startsAt, endsAt }) => startsAt <= endsAt, says(endsBeforeItStarts, 'endsAt'));
export type EventInput = z.infer<typeof eventInput>;

export const staffEvents = staffResource({
  path: '/staff/events',
  feature: 'events',
  plural: 'events',
  input: eventInput,
  item: townEvent,
});
