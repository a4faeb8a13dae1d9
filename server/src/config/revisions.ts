import {
  resolveSettings,
  type FeatureOverrides,
  type FeatureSetting,
} from '@belfry/core/config/featureSetting';
import type { Town } from '@belfry/core/config/town';
import type { Db } from '../db/database';

export interface Configuration {
  revision: number;
  town: Town;
  features: readonly FeatureSetting[];
}

export interface Revision {
  revision: number;
  town: Town;
  features: FeatureOverrides;
}

const selectLatest = (db: Db): Promise<Revision> =>
  db.one(`select revision, town, features from config_revisions order by revision desc limit 1`);

export async function readConfiguration(db: Db): Promise<Configuration> {
  const latest = await selectLatest(db);
  return { ...latest, features: resolveSettings(latest.features) };
}

/** Adds the revision that `change` makes of the latest. Publishers take turns; readers never wait. */
export async function publishRevision(
  { db, now, user }: { db: Db; now: Date; user: { id: string } },
  change: (latest: Revision) => Partial<Omit<Revision, 'revision'>>,
): Promise<Revision> {
  await db.run(`lock table config_revisions in exclusive mode`);
  const latest = await selectLatest(db);
  const next = { ...latest, ...change(latest), revision: latest.revision + 1 };
  await db.run(
    `insert into config_revisions (revision, town, features, author_id, published_at) values ($1, $2, $3, $4, $5)`,
    [next.revision, next.town, next.features, user.id, now],
  );
  return next;
}
