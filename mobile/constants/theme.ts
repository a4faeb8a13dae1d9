import { mix, readableOn } from '@belfry/core/config/colour';

const light = {
  page: '#FAFAFA',
  surface: '#FFFFFF',
  text: '#0F172A',
  muted: '#5B6B82',
  border: '#E2E8F0',
  /** The edge of a field or a switch, which needs a contrast of 3. */
  outline: '#8391A7',
  onAction: '#FFFFFF',
  onHero: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.5)',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
  good: '#166534',
  goodTint: '#DCFCE7',
  warning: '#854D0E',
  warningTint: '#FEF9C3',
  bad: '#C81616',
  badTint: '#FEE2E2',
};

const dark: typeof light = {
  page: '#0B1220',
  surface: '#151E30',
  text: '#F1F5F9',
  muted: '#A8B5C8',
  border: '#2A364C',
  outline: '#71809A',
  onAction: '#0B1220',
  onHero: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  neutral: '#CBD5E1',
  neutralTint: '#222E44',
  good: '#86EFAC',
  goodTint: '#12351F',
  warning: '#FDE68A',
  warningTint: '#3A2E0B',
  bad: '#FCA5A5',
  badTint: '#451717',
};

export type Palette = typeof light & Record<'action' | 'actionTint' | 'heroStart' | 'heroEnd', string>;
export type ColourName = keyof Palette;

/** Each has a text colour of its own name and a ground named `<tone>Tint`. */
export type Tone = 'action' | 'neutral' | 'good' | 'warning' | 'bad';

export const BELFRY_BLUE = '#0B6FB8';
const BELFRY_TINT = '#DEF4FF';

/** The tokens for a town's colour, which is darkened or lightened until it can be read. */
export function paletteFor(scheme: 'light' | 'dark', colour: string): Palette {
  const base = scheme === 'dark' ? dark : light;
  const lightTint = colour.toUpperCase() === BELFRY_BLUE ? BELFRY_TINT : mix(colour, light.surface, 0.93);
  const heroStart = readableOn(light.onHero, colour);
  const actionTint = scheme === 'dark' ? mix(heroStart, dark.surface, 0.75) : lightTint;
  return {
    ...base,
    actionTint,
    action: [actionTint, base.neutralTint].reduce((shade, ground) => readableOn(ground, shade), colour),
    heroStart,
    heroEnd: mix(heroStart, '#000000', 0.3),
  };
}
