/** Counts for badges and the catalogue stop here, so that a city's cost no more than a village's. */
export const COUNT_CAP = 1000;

export const writtenCount = (count: number): string =>
  count < COUNT_CAP ? String(count) : `${COUNT_CAP - 1}+`;
