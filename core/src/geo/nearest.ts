import { locales, type Language } from '../i18n/language';
import { metresBetween, positionOf, type MaybePlaced, type Position } from './distance';

/** `metres` is null when the item or the reader has no position. */
export type WithDistance<Item> = Item & { metres: number | null };

/** Nearest first. What has no distance comes last, by name: so with no position, everything is by name. */
export function nearestFirst<Item extends MaybePlaced & { name: string }>(
  items: readonly Item[],
  from: Position | null,
): WithDistance<Item>[] {
  const names = new Intl.Collator('fr', { numeric: true });
  const rank = (metres: number | null): number => metres ?? Number.MAX_SAFE_INTEGER;
  return items
    .map((item) => {
      const position = positionOf(item);
      return { ...item, metres: from && position && metresBetween(from, position) };
    })
    .sort((one, other) => rank(one.metres) - rank(other.metres) || names.compare(one.name, other.name));
}

/** 65 m, 1.2 km, 14 km. */
export function distanceText(metres: number, language: Language): string {
  if (Math.round(metres) < 1000) return `${Math.round(metres)}\u00A0m`;
  const maximumFractionDigits = metres < 10_000 ? 1 : 0;
  return `${(metres / 1000).toLocaleString(locales[language], { maximumFractionDigits })}\u00A0km`;
}
