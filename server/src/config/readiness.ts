import { writtenCount } from '@belfry/core/api/counts';
import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Engine } from '@belfry/core/catalogue/manifest';
import type { Localized } from '@belfry/core/i18n/language';
import { cappedCount, countRows } from '../db/counts';
import type { Db } from '../db/database';
import type { ByFeature, FeatureReadiness } from '../module';

/** For a feature that is ready once its table has a row. */
export const tableReadiness = async (db: Db, table: string): Promise<FeatureReadiness> => ({
  contentCount: await countRows(db, table),
});

/** How many rows each feature has in its engine's table. A condition's values start at $2. */
export async function engineReadiness(
  db: Db,
  table: Engine,
  features: readonly FeatureKey[],
  condition = 'true',
  values: readonly unknown[] = [],
): Promise<ByFeature<FeatureReadiness>> {
  const counts = await db.rows<{ key: FeatureKey; contentCount: number }>(
    `select key, ${cappedCount(`${table} where feature = key and ${condition}`)} as content_count
     from unnest($1::text[]) as key`,
    [features, ...values],
  );
  return Object.fromEntries(counts.map(({ key, contentCount }) => [key, { contentCount }]));
}

/** "Reports still open: 3", or nothing when there are none. */
export const openWorkOf = (count: number, { en, fr }: Localized): Localized[] =>
  count > 0 ? [{ en: `${en}: ${writtenCount(count)}`, fr: `${fr} : ${writtenCount(count)}` }] : [];
