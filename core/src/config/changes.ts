import { z } from 'zod';
import { tileKey } from './api';
import { choicesOf, featureChange, type FeatureChange } from './choices';
import { departuresFrom, isSame } from './compare';
import { defaultSettingOf, settingIn, type FeatureSetting } from './featureSetting';
import { isLinkKey } from './links';
import { remainderOf, rescheduled, statesAhead, unscheduled } from './schedule';
import { townChanges, type Town } from './town';

/** All that one revision holds. */
export interface Setup {
  town: Town;
  features: readonly FeatureSetting[];
}

const edits = z.object({
  changes: z.array(featureChange).max(200),
  /** These keys take, in this order, the places that they hold between them. */
  order: z.array(tileKey).max(200).optional(),
  town: townChanges.optional(),
});
export type Edits = z.infer<typeof edits>;

/** Edits, and the revision that their author had in front of them. */
export const draft = edits.extend({ revision: z.number().int().min(0) });
export type Draft = z.infer<typeof draft>;

export interface LatestRevisions {
  revision: number;
  /** The last one that was about more than the town's details. */
  featuresRevision: number;
}

/** Whether publishing could overwrite what the author never saw. New town details do not hold up edits to features. */
export const isStale = (seen: number, editsTown: boolean, latest: LatestRevisions): boolean =>
  seen > latest.revision || seen < (editsTown ? latest.revision : latest.featuresRevision);

const hasPause = ({ schedule }: FeatureSetting, now: Date): boolean =>
  statesAhead(schedule, now).includes('paused');

/** A reason goes with its pause, so that it never shows on the next one. */
const withoutOldPause = (setting: FeatureSetting, now: Date): FeatureSetting =>
  hasPause(setting, now) ? setting : { ...setting, pauseReason: null, pauseLink: null };

/** A setting without the dates and reasons that are past. */
export const asOf = (setting: FeatureSetting, now: Date): FeatureSetting =>
  withoutOldPause({ ...setting, schedule: remainderOf(setting.schedule, now) }, now);

function changed(setting: FeatureSetting, change: FeatureChange, now: Date): FeatureSetting {
  const current = asOf(setting, now);
  // A new state starts a new schedule; dates alone move the one in place.
  const choices = {
    ...choicesOf(current),
    ...(change.state && unscheduled(change.state)),
    ...departuresFrom({}, change),
  };
  const result = {
    ...current,
    names: { ...current.names, ...change.names },
    icon: choices.icon,
    schedule: rescheduled(current.schedule, choices, now),
    pauseReason: choices.pauseReason || null,
    pauseLink: choices.pauseLink || null,
    url: choices.url || null,
    options: { ...current.options, ...change.options },
  };
  return withoutOldPause(result, now);
}

function applyChange(features: Setup['features'], change: FeatureChange, now: Date): Setup['features'] {
  const { key } = change;
  if (change.removed && isLinkKey(key)) return features.filter((setting) => setting.key !== key);
  if (settingIn(features, key))
    return features.map((setting) => (setting.key === key ? changed(setting, change, now) : setting));
  // Without an address, this is an edit to a link tile that has since been removed.
  if (!change.url || !change.names) return features;
  return [...features, changed(defaultSettingOf(key), { state: 'on', ...change }, now)];
}

function reorder(features: Setup['features'], order: readonly string[]): FeatureSetting[] {
  const moving = [...new Set(order)].flatMap((key) => settingIn(features, key) ?? []);
  return features
    .map((setting) => (order.includes(setting.key) && moving.shift()) || setting)
    .map((setting, defaultOrder) => ({ ...setting, defaultOrder }));
}

export function applyEdits(setup: Setup, { changes, order = [], town: details }: Edits, now: Date): Setup {
  const town = { ...setup.town, ...details };
  const features = changes.reduce((result, change) => applyChange(result, change, now), setup.features);
  return { town: { ...town, setUp: town.name !== '' }, features: reorder(features, order) };
}

function changeBetween(
  before: FeatureSetting | undefined,
  after: FeatureSetting,
  now: Date,
): FeatureChange[] {
  const [old, wanted] = [
    choicesOf(asOf(before ?? defaultSettingOf(after.key), now)),
    choicesOf(asOf(after, now)),
  ];
  if (isSame(old, wanted)) return [];
  const { key, state, startsAt, endsAt } = wanted;
  // A reason leaves with its pause by itself, and must stay if the clerk then puts that end off to a later date.
  const { pauseReason, pauseLink, ...unpaused } = wanted;
  const departures = departuresFrom(old, hasPause(after, now) ? wanted : unpaused);
  return [
    {
      key,
      ...departures,
      ...((departures.state || !before) && { state, startsAt, endsAt }),
      ...(departures.names && { names: departuresFrom(old.names, wanted.names) }),
      ...(departures.options && {
        options: departuresFrom(old.options, wanted.options) as typeof wanted.options,
      }),
    },
  ];
}

const keysOf = ({ features }: Setup): string[] => features.map(({ key }) => key);

/** The fewest edits that lead from one to the other. Applied after a colleague's, they leave the rest of theirs alone. */
export function editsBetween(before: Setup, after: Setup, now: Date): Edits {
  const changes = [
    ...after.features.flatMap((setting) =>
      changeBetween(settingIn(before.features, setting.key), setting, now),
    ),
    ...keysOf(before)
      .filter((key) => !settingIn(after.features, key))
      .map((key) => ({ key, removed: true as const })),
  ];
  const town = departuresFrom(before.town, { ...after.town, setUp: undefined }) as Edits['town'];
  return {
    changes,
    ...(!isSame(keysOf(applyEdits(before, { changes }, now)), keysOf(after)) && { order: keysOf(after) }),
    ...(!isSame(town, {}) && { town }),
  };
}
