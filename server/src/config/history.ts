import { found } from '@belfry/core/api/refusal';
import type { Page } from '@belfry/core/api/shapes';
import type { Setup } from '@belfry/core/config/changes';
import { describeChanges } from '@belfry/core/config/describe';
import type { HistoryEntry, listRevisions, restoreRevision } from '@belfry/core/config/staffApi';
import { selectPage } from '../db/pages';
import type { Call } from '../http/route';
import { publishRevision, toSetup, type Configuration, type StoredSetup } from './revisions';

/**
 * Brings back the features and the town's identity. The town hall's details stay: an old time zone or old closed days
 * would move every deadline, and what a shorter retention erases is gone for good.
 */
function restored({ features, town }: Setup, latest: Setup): Setup {
  const { name, crestUrl, colour } = town;
  return { features, town: { ...latest.town, name: name || latest.town.name, crestUrl, colour } };
}

type RevisionRow = StoredSetup &
  Omit<HistoryEntry, 'changed' | 'restoring'> & { previous: StoredSetup | null };

export async function selectHistory(call: Call<typeof listRevisions>): Promise<Page<HistoryEntry>> {
  const { db, query, now, language } = call;
  const sql = `
    select this.revision, this.town, this.features, this.published_at, this.restored_from,
      coalesce(nullif(users.display_name, ''), users.email) as author,
      (select to_jsonb(previous) from config_revisions previous where revision = this.revision - 1) as previous
    from config_revisions this left join users on users.id = this.author_id`;
  const page = await selectPage<RevisionRow>(db, { sql, orderBy: ['revision'], descending: true }, query);
  const items = page.items.map(({ previous, ...row }) => {
    const setup = toSetup(row);
    return {
      ...row,
      changed: previous ? describeChanges(toSetup(previous), setup, new Date(row.publishedAt), language) : [],
      restoring: describeChanges(call, restored(setup, call), now, language),
    };
  });
  return { ...page, items };
}

export async function restore(call: Call<typeof restoreRevision>): Promise<Configuration> {
  const { revision: basedOn, restore: restoredFrom } = call.body;
  const earlier = found(
    await call.db.first<StoredSetup>(`select town, features from config_revisions where revision = $1`, [
      restoredFrom,
    ]),
  );
  return publishRevision(call, { scope: 'both', basedOn, restoredFrom }, (latest) =>
    restored(toSetup(earlier), latest),
  );
}
