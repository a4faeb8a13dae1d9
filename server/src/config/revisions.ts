import { Refusal } from '@belfry/core/api/refusal';
import type { Setup } from '@belfry/core/config/changes';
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

interface Provenance {
  /** The revision that the author saw. Refused unless it is still the latest. */
  basedOn?: number;
  restoredFrom?: number;
}

/** Adds the revision that `change` makes of the latest. Publishers take turns; readers never wait. */
export async function publishRevision(
  { db, now, user }: Publisher,
  { basedOn, restoredFrom }: Provenance,
  change: (latest: Setup) => Setup,
): Promise<Configuration> {
  await db.run(`lock table config_revisions in exclusive mode`);
  const latest = await readConfiguration(db);
  if (basedOn !== undefined && basedOn !== latest.revision) {
    throw new Refusal(409, 'stale_revision', {
      en: 'A colleague published first. Nothing was overwritten.',
      fr: 'Un collègue a publié avant vous. Rien n’a été écrasé.',
    });
  }
  const next = { ...change(latest), revision: latest.revision + 1 };
  await db.run(
    `insert into config_revisions (revision, town, features, author_id, published_at, restored_from)
     values ($1, $2, $3, $4, $5, $6)`,
    [next.revision, next.town, toOverrides(next.features), user.id, now, restoredFrom],
  );
  return next;
}
