import { BELFRY_BLUE } from '@/constants/theme';

/** Colours to start from, for a town that does not know the code of its own. */
export const swatches = [
  ['blue', BELFRY_BLUE],
  ['navy', '#1E3A8A'],
  ['teal', '#0F766E'],
  ['green', '#2F6B2F'],
  ['orange', '#A84A08'],
  ['burgundy', '#9F1239'],
  ['purple', '#6D28D9'],
] as const;
