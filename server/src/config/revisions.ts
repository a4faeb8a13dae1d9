import { Refusal } from '@belfry/core/api/refusal';
import { isStale, type LatestRevisions, type Setup } from '@belfry/core/config/changes';
import { isSame } from '@belfry/core/config/compare';
import { resolveSettings, toOverrides, type FeatureOverrides } from '@belfry/core/config/featureSetting';
import type { Town } from '@belfry/core/config/town';
import type { Db } from '../db/database';

export interface Configuration extends Setup {
  revision: number;
}

export interface StoredSetup {
  town: Town;
  features: FeatureOverrides;
}

export interface Publisher {
  db: Db;
  now: Date;
  user: { id: string };
}

export const toSetup = ({ town, features }: StoredSetup): Setup => ({
  town,
  features: resolveSettings(features),
});

export async function readConfiguration(db: Db): Promise<Configuration> {
  const latest = await db.one<StoredSetup & { revision: number }>(
    `select revision, town, features from config_revisions order by revision desc limit 1`,
  );
  return { revision: latest.revision, ...toSetup(latest) };
}

export const revisionsUpTo = (db: Db, revision: number): Promise<LatestRevisions> =>
  db.one(
    `select $1::integer as revision, max(revision) as features_revision
     from config_revisions where revision <= $1 and not town_only`,
    [revision],
  );

export type Scope = 'town' | 'features' | 'both';

interface Provenance {
  scope: Scope;
  /** The revision that the author saw. Refused when it is stale. */
  basedOn?: number;
  restoredFrom?: number;
}

/** Adds the revision that `change` makes of the latest. Publishers take turns; readers never wait. */
export async function publishRevision(
  { db, now, user }: Publisher,
  { scope, basedOn, restoredFrom }: Provenance,
  change: (latest: Setup) => Setup,
): Promise<Configuration> {
  await db.run(`lock table config_revisions in exclusive mode`);
  const latest = await readConfiguration(db);
  if (
    basedOn !== undefined &&
    isStale(basedOn, scope !== 'features', await revisionsUpTo(db, latest.revision))
  ) {
    throw new Refusal(409, 'stale_revision', {
      en: 'A colleague published first. Nothing was overwritten.',
      fr: 'Un collègue a publié avant vous. Rien n’a été écrasé.',
    });
  }
  const next = { ...change(latest), revision: latest.revision + 1 };
  const townOnly = scope === 'town';
  // A script that sends the same details every night leaves no trace.
  if (townOnly && isSame(next.town, latest.town)) return latest;
  await db.run(
    `insert into config_revisions (revision, town, features, author_id, published_at, restored_from, town_only)
     values ($1, $2, $3, $4, $5, $6, $7)`,
    [next.revision, next.town, toOverrides(next.features), user.id, now, restoredFrom, townOnly],
  );
  return next;
}
