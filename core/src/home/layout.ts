import { isListed, type Availability } from '../config/availability';

/** The one tile that is not an optional feature. It can be moved, but not hidden. */
export const SETTINGS_TILE = 'settings';

/** One device's Home. It holds keys only, so names and languages can change under it. */
export interface HomeLayout {
  featureKeys: readonly string[];
  hidden: readonly string[];
  /** When the resident last moved a tile. Null while they follow the town's order. */
  updatedAt: string | null;
  /** Marked New. */
  unopened: readonly string[];
  /** The town's order as last seen, by which a change to it is noticed. */
  townOrder: readonly string[];
}

export const NO_LAYOUT: HomeLayout = {
  featureKeys: [],
  hidden: [],
  updatedAt: null,
  unopened: [],
  townOrder: [],
};

type Keys = readonly string[];
const within = (keys: Keys, allowed: Keys): string[] => keys.filter((key) => allowed.includes(key));
const without = (keys: Keys, unwanted: Keys): string[] => keys.filter((key) => !unwanted.includes(key));

/**
 * Brings a layout up to date with the town's features, given in the town's order. What is no longer offered is
 * dropped and what is new joins at the end. A new default order reaches only those who never moved a tile.
 */
export function mergeLayout(
  layout: HomeLayout,
  features: readonly { key: string; availability: Availability }[],
): HomeLayout {
  const townOrder = [...features.map(({ key }) => key), SETTINGS_TILE];
  const unlisted = features.filter(({ availability }) => !isListed(availability)).map(({ key }) => key);
  const offered = without(townOrder, unlisted);
  const joining = without(offered, layout.featureKeys);
  const reordered = within(townOrder, layout.townOrder).join() !== within(layout.townOrder, townOrder).join();
  const firstStart = layout.featureKeys.length === 0;
  return {
    featureKeys:
      reordered && layout.updatedAt === null ? offered : [...within(layout.featureKeys, offered), ...joining],
    hidden: within(layout.hidden, offered),
    updatedAt: layout.updatedAt,
    unopened: firstStart ? [] : [...within(layout.unopened, offered), ...joining],
    townOrder,
  };
}

/** `order` may date from before the town's last change: a drag takes a moment. */
export const arrangeTiles = (layout: HomeLayout, order: Keys, now: Date): HomeLayout => ({
  ...layout,
  featureKeys: [...within(order, layout.featureKeys), ...without(layout.featureKeys, order)],
  updatedAt: now.toISOString(),
});

export const showTile = (layout: HomeLayout, key: string, shown: boolean): HomeLayout => ({
  ...layout,
  hidden: [...without(layout.hidden, [key]), ...(shown || key === SETTINGS_TILE ? [] : [key])],
});

export const markOpened = (layout: HomeLayout, key: string): HomeLayout => ({
  ...layout,
  unopened: without(layout.unopened, [key]),
});

export const resetLayout = (layout: HomeLayout): HomeLayout => ({
  ...layout,
  featureKeys: within(layout.townOrder, layout.featureKeys),
  hidden: [],
  updatedAt: null,
});
