import { retentionStart } from '@belfry/core/privacy/retention';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { cancelMail } from '../mail/outbox';

/** Leaves the reference, category, status and dates, which tell nothing of a person and keep the town's figures true. */
const anonymise = (database: Db, condition: string, values: readonly unknown[]): Promise<void> =>
  database.transaction(async (db) => {
    const reports = await db.rows<{ id: string }>(
      `update reports
       set text = '', search_text = '', lat = null, lng = null, contact_email = null, staff_note = null, device_id = null
       where ${condition} returning id`,
      values,
    );
    const ids = reports.map(({ id }) => id);
    await db.run(`delete from report_photos where report_id = any($1)`, [ids]);
    await cancelMail(db, ids);
  });

export const anonymiseOldReports = (context: Context): Promise<void> =>
  anonymise(context.db, `not is_open and not anonymised and updated_at < $1`, [retentionStart(context)]);

export const anonymiseReportsOf = ({ db }: Context, deviceId: string): Promise<void> =>
  anonymise(db, `device_id = $1`, [deviceId]);
