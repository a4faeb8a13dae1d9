import type { Position } from '../geo/distance';
import { nearestFirst, type WithDistance } from '../geo/nearest';
import type { Defibrillator } from './api';

const MOST_NEARBY = 20;

/** The twenty nearest; with no position, all of them by name. */
export const listedFrom = (
  all: readonly Defibrillator[],
  position: Position | null,
): WithDistance<Defibrillator>[] => nearestFirst(all, position).slice(0, position ? MOST_NEARBY : undefined);
