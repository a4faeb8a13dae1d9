import { stateAt } from './availability';
import { resolveSettings, type FeatureOverrides } from './featureSetting';
import type { FeatureChange } from './staffApi';

function applyChange(overrides: FeatureOverrides, change: FeatureChange, now: Date): FeatureOverrides {
  const current = resolveSettings(overrides).find((setting) => setting.key === change.key);
  if (!current) return overrides;
  const stateBefore = stateAt(current.schedule, now);
  // A new state starts a new schedule; dates alone move the one in place.
  const base = change.state ? { state: change.state, startsAt: null, endsAt: null } : current.schedule;
  const { startsAt = base.startsAt, endsAt = base.endsAt, pauseReason = current.pauseReason } = change;
  const schedule = { state: base.state, stateBefore, startsAt, endsAt };
  return { ...overrides, [change.key]: { ...overrides[change.key], schedule, pauseReason } };
}

export const applyChanges = (
  overrides: FeatureOverrides,
  changes: readonly FeatureChange[],
  now: Date,
): FeatureOverrides => changes.reduce((result, change) => applyChange(result, change, now), overrides);
