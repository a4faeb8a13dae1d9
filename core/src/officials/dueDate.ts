import type { Town } from '../config/town';
import { addDays, dayOf, daysBetween, weekdayOf, type Day, type Instant } from '../time/days';

type Calendar = Pick<Town, 'closedWeekdays' | 'closedDays'>;

const REMIND_WORKING_DAYS_AHEAD = 2;
const REMIND_AGAIN_AFTER_DAYS = 7;

export const isWorkingDay = (day: Day, { closedWeekdays, closedDays }: Calendar): boolean =>
  !closedWeekdays.includes(weekdayOf(day)) && !closedDays.includes(day);

function addWorkingDays(from: Day, count: number, calendar: Calendar): Day {
  let day = from;
  for (let left = count; left > 0;) {
    day = addDays(day, 1);
    if (isWorkingDay(day, calendar)) left -= 1;
  }
  return day;
}

/** The last day of the promised answer time. The day of sending does not count. */
export const dueDateOf = (
  sentAt: Instant,
  answerDays: number,
  town: Calendar & Pick<Town, 'timeZone'>,
): Day => addWorkingDays(dayOf(sentAt, town.timeZone), answerDays, town);

/** Once shortly before the due date, once just after it, then every week. */
export function needsReminder(
  { dueOn, remindedOn }: { dueOn: Day; remindedOn: Day | null },
  today: Day,
  calendar: Calendar,
): boolean {
  if (!remindedOn) return dueOn <= addWorkingDays(today, REMIND_WORKING_DAYS_AHEAD, calendar);
  return dueOn < today && (remindedOn <= dueOn || daysBetween(remindedOn, today) >= REMIND_AGAIN_AFTER_DAYS);
}
