import { addDays, daysBetween, instantAt, type Day } from '../time/days';
import { clockIn, dayIn, type WallTime } from '../time/periods';
import type { Rota } from './api';

/** All that comes round on one day. */
export interface Round {
  day: Day;
  rotas: Rota[];
}

/** The first `count` rounds from a day on. */
export function roundsFrom(rotas: readonly Rota[], from: Day, count: number): Round[] {
  const days = new Set(rotas.flatMap((rota) => rota.days).filter((day) => day >= from));
  return [...days]
    .sort()
    .slice(0, count)
    .map((day) => ({ day, rotas: rotas.filter((rota) => rota.days.includes(day)) }));
}

/** Today's round stays the next one until the evening, when the bins go out for tomorrow's. */
export function nextRound(rotas: readonly Rota[], now: WallTime, eveningHour: number): Round | undefined {
  const isEvening = parseInt(clockIn(now), 10) >= eveningHour;
  return roundsFrom(rotas, addDays(dayIn(now), isEvening ? 1 : 0), 1)[0];
}

export const namesIn = ({ rotas }: Round): string => rotas.map(({ name }) => name).join(', ');

/** That hour on the town's clocks, the day before. */
export const eveOf = (day: Day, hour: number, timeZone: string): Date =>
  instantAt(addDays(day, -1), `${hour}:00`, timeZone);

/** By their next day. Those that have none come last. */
export function soonestFirst(rotas: readonly Rota[], today: Day): Rota[] {
  const nextDayOf = ({ days }: Rota): Day => days.find((day) => day >= today) ?? '9999-12-31';
  return [...rotas].sort((one, other) => daysBetween(nextDayOf(other), nextDayOf(one)));
}
