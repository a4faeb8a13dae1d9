import type { Role } from '../auth/api';
import { millis } from '../time/days';

export const featureStates = ['off', 'preview', 'on', 'paused'] as const;
export type FeatureState = (typeof featureStates)[number];

/** What staff chose for a feature: `state` from `startsAt` to `endsAt`. */
export interface Schedule {
  state: FeatureState;
  startsAt: string | null;
  endsAt: string | null;
  /** What holds until `startsAt`, with its own end if that comes first. */
  stateBefore: FeatureState;
  beforeEndsAt: string | null;
}

export const afterItsEnd: Record<FeatureState, FeatureState> = {
  on: 'off',
  paused: 'on',
  off: 'off',
  preview: 'preview',
};

export function stateAt(schedule: Schedule, now: Date): FeatureState {
  const waiting = schedule.startsAt && now.getTime() < millis(schedule.startsAt);
  const state = waiting ? schedule.stateBefore : schedule.state;
  const end = waiting ? schedule.beforeEndsAt : schedule.endsAt;
  return end && now.getTime() >= millis(end) ? afterItsEnd[state] : state;
}

export interface Viewer {
  now: Date;
  /** Null for a guest. */
  role: Role | null;
  /** Unknown for a client that is not the app, which is then taken to be up to date. */
  appVersion?: string | null;
}

/** A feature's state for one viewer. Only staff ever get `preview`; `outdated` asks for a newer app. */
export type Availability = FeatureState | 'outdated';

function isOlder(version: string, than: string): boolean {
  const parts = version.split('.').map((part) => parseInt(part, 10));
  const gaps = than.split('.').map((part, index) => (parts[index] ?? 0) - Number(part));
  return (gaps.find((gap) => gap !== 0) ?? 0) < 0;
}

/** The one rule for whether someone gets a feature. Screens, routes, files, push and reminders all ask it. */
export function availabilityOf(
  feature: { schedule: Schedule; sinceAppVersion: string } | undefined,
  viewer: Viewer,
): Availability {
  if (!feature) return 'off';
  const state = stateAt(feature.schedule, viewer.now);
  if (state === 'off' || (state === 'preview' && viewer.role !== 'staff')) return 'off';
  return viewer.appVersion && isOlder(viewer.appVersion, feature.sinceAppVersion) ? 'outdated' : state;
}

/** Whether its screens and routes work. */
export const isUsable = (available: Availability): boolean => available === 'on' || available === 'preview';

/** Whether it has a tile. */
export const isListed = (available: Availability): boolean => isUsable(available) || available === 'paused';

/** Whether residents have it, even if only as a paused tile. */
export const isEnabled = (available: Availability): boolean => available === 'on' || available === 'paused';
