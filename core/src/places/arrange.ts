import { describeValues } from '../attributes/describe';
import { passesFilters, type AttributeFilters } from '../attributes/filters';
import type { Language } from '../i18n/language';
import { matchesSearch } from '../text/search';
import { millis } from '../time/days';
import type { WallTime } from '../time/periods';
import type { Place } from './api';
import { nextOpenings, openStateAt } from './hours';
import type { PlacesManifest } from './manifest';

export interface Wishes {
  search: string;
  openNow: boolean;
  filters: AttributeFilters;
}

interface Viewing {
  manifest: PlacesManifest;
  now: WallTime;
  language: Language;
}

function meets(
  place: Place,
  { search, openNow, filters }: Wishes,
  { manifest, now, language }: Viewing,
): boolean {
  if (!passesFilters(place.attributes, filters)) return false;
  if (openNow && openStateAt(place, now).is !== 'open') return false;
  if (search === '') return true;
  const words = describeValues(manifest.attributes, place.attributes, language).flatMap(
    (value) => value.words,
  );
  return matchesSearch(search, [place.name, place.description, place.address, ...words]);
}

/** The heading that a place stands under. One that has none stands with "other", which comes last. */
export function groupOf(
  place: Place,
  { attributes, groupBy = '' }: PlacesManifest,
  language: Language,
): { rank: number; label: string } {
  const attribute = attributes[groupBy];
  const choices = attribute?.type === 'choice' ? attribute.choices : {};
  const all = Object.values(choices);
  const choice = choices[String(place.attributes[groupBy])] ?? choices.other;
  return choice
    ? { rank: all.indexOf(choice), label: choice.label[language] }
    : { rank: all.length, label: '' };
}

function rankOf(place: Place, { manifest, now, language }: Viewing): number {
  if (manifest.hours !== 'sessions') return groupOf(place, manifest, language).rank;
  const [next] = nextOpenings(place, now, 1);
  return next ? millis(`${next.start}Z`) : Number.MAX_SAFE_INTEGER;
}

/** The places that a resident asks for, by heading or soonest first. Those that tie keep their order. */
export const arrangePlaces = <Listed extends Place>(
  places: readonly Listed[],
  wishes: Wishes,
  viewing: Viewing,
): Listed[] =>
  places
    .filter((place) => meets(place, wishes, viewing))
    .map((place) => ({ place, rank: rankOf(place, viewing) }))
    .sort((one, other) => one.rank - other.rank)
    .map(({ place }) => place);
