import type { BinColour } from '@belfry/core/rotas/api';

const onDark = '#FFFFFF';

/** The colours of real bins, which stay the same in the dark theme. */
export const binPaints: Record<BinColour, { ground: string; ink: string }> = {
  grey: { ground: '#64748B', ink: onDark },
  yellow: { ground: '#FACC15', ink: '#422006' },
  green: { ground: '#15803D', ink: onDark },
  blue: { ground: '#2563EB', ink: onDark },
  brown: { ground: '#8B5A2B', ink: onDark },
  red: { ground: '#B91C1C', ink: onDark },
  black: { ground: '#020617', ink: onDark },
};
