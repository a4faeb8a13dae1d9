import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Engine } from '@belfry/core/catalogue/manifest';
import type { Db } from '../db/database';
import type { ByFeature, FeatureReadiness } from '../module';

/** How many rows each feature has in its engine's table. */
export async function engineReadiness(
  db: Db,
  table: Engine,
  features: readonly FeatureKey[],
): Promise<ByFeature<FeatureReadiness>> {
  const counts = await db.rows<{ key: FeatureKey; contentCount: number }>(
    `select key, (select count(*) from ${table} where feature = key) as content_count from unnest($1::text[]) as key`,
    [features],
  );
  return Object.fromEntries(counts.map(({ key, contentCount }) => [key, { contentCount }]));
}
