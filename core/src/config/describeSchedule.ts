import type { Language, Localized } from '../i18n/language';
import { formatsFor } from '../time/formats';
import { stateAt, type FeatureState, type Schedule } from './availability';
import { isSame } from './compare';
import { remainderOf, turnsAhead, type Period, type Turn } from './schedule';

const stateChanges: Record<FeatureState, Localized> = {
  off: { en: 'switched off', fr: 'désactivation' },
  preview: { en: 'in staff preview', fr: 'aperçu réservé aux agents' },
  on: { en: 'switched on', fr: 'activation' },
  paused: { en: 'paused', fr: 'mise en pause' },
};

const turnNames: Record<FeatureState, Localized> = {
  off: { en: 'the closing', fr: 'la fermeture' },
  preview: { en: 'the staff preview', fr: 'la mise en aperçu' },
  on: { en: 'the opening', fr: 'l’ouverture' },
  paused: { en: 'the pause', fr: 'la pause' },
};

const written = (instant: string, language: Language, timeZone: string): string =>
  formatsFor(language, timeZone).dateTime(instant, 'long');

function describePeriod({ state, startsAt, endsAt }: Period, timeZone: string): Localized {
  const write = (language: Language, from: string, until: string): string => {
    const start = startsAt ? ` ${from} ${written(startsAt, language, timeZone)}` : '';
    const end = endsAt ? ` ${until} ${written(endsAt, language, timeZone)}` : '';
    return stateChanges[state][language] + start + end;
  };
  return { en: write('en', 'from', 'until'), fr: write('fr', 'à partir du', 'jusqu’au') };
}

const describeCancelled = ({ state, at }: Turn, timeZone: string): Localized => ({
  en: `cancels ${turnNames[state].en} planned for ${written(at, 'en', timeZone)}`,
  fr: `annule ${turnNames[state].fr} prévue le ${written(at, 'fr', timeZone)}`,
});

/** What a new schedule does now, what it does later, and which plans of the old one it undoes. */
export function describeSchedule(
  before: Schedule,
  after: Schedule,
  now: Date,
  timeZone: string,
): Localized[] {
  const [old, wanted] = [remainderOf(before, now), remainderOf(after, now)];
  if (isSame(old, wanted)) return [];
  // Only a restored revision changes the present state and a later one together.
  const present = { state: wanted.stateBefore, startsAt: null, endsAt: wanted.beforeEndsAt };
  const periods = wanted.startsAt && present.state !== old.stateBefore ? [present, wanted] : [wanted];
  const cancelled = turnsAhead(old, now).filter(({ at, state }) => stateAt(wanted, new Date(at)) !== state);
  return [
    ...periods.map((period) => describePeriod(period, timeZone)),
    ...cancelled.map((turn) => describeCancelled(turn, timeZone)),
  ];
}
