import { byStart, joinPeriods, periodOn, type Period, type WallTime } from '../time/periods';
import type { Rota } from './api';

/** One unbroken turn: full days that follow each other count as one. */
export interface Duty extends Period {
  rota: Rota;
}

export function dutiesAt(rotas: readonly Rota[], now: WallTime): { current: Duty[]; next: Duty[] } {
  const duties = rotas
    .flatMap((rota) =>
      joinPeriods(rota.days.map((day) => periodOn(day, rota.startTime, rota.endTime))).map((period) => ({
        ...period,
        rota,
      })),
    )
    .filter(({ end }) => end > now)
    .sort(byStart);
  return {
    current: duties.filter(({ start }) => start <= now),
    next: duties.filter(({ start }) => start > now),
  };
}
