import { API_PREFIX } from '@belfry/core/api/endpoint';
import type { Page, PageQuery } from '@belfry/core/api/shapes';
import type { Language } from '@belfry/core/i18n/language';
import type { NewReport, Receipt, Report } from '@belfry/core/reports/api';
import type { InboxQuery, StaffReport } from '@belfry/core/reports/staffApi';
import { fold } from '@belfry/core/text/search';
import { todayIn } from '@belfry/core/time/days';
import type { Context } from '../context';
import { countRows } from '../db/counts';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { NEWEST_FIRST, selectPage } from '../db/pages';

interface Sender {
  deviceId: string | null;
  language: Language;
}
export type StoredReport = StaffReport & Sender;

const withPhotosUnder = (path: string): string => `*, array(
  select format('${API_PREFIX}${path}/%s/photos/%s', report_id, file_id)
  from report_photos where report_id = reports.id order by rank
) as photo_urls`;
const FOR_RESIDENT = withPhotosUnder('/reports');
const FOR_STAFF = withPhotosUnder('/staff/reports');

export const insertReport = (
  { db, now, town, deviceId, language }: Context & Sender,
  report: NewReport,
): Promise<Receipt> =>
  db.one(
    `with report as (
       insert into reports
         (ref, kind, category, text, lat, lng, contact_email, search_text, language, device_id, created_at, updated_at)
       values (next_reference('R', $1), $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $11)
       returning id, ref, status
     ), photos as (
       insert into report_photos (report_id, rank, file_id)
       select report.id, rank, file_id from report, unnest($12::uuid[]) with ordinality as photo (file_id, rank)
     )
     select * from report`,
    [
      todayIn({ now, town }).slice(0, 4),
      report.kind,
      report.category,
      report.text,
      report.lat,
      report.lng,
      report.contactEmail,
      fold(`${report.text} ${report.contactEmail ?? ''}`),
      language,
      deviceId,
      now,
      report.photoIds,
    ],
  );

export const selectOwnReports = (db: Db, deviceId: string, query: PageQuery): Promise<Page<Report>> =>
  selectPage(
    db,
    { sql: `select ${FOR_RESIDENT} from reports where device_id = $1`, values: [deviceId], ...NEWEST_FIRST },
    query,
  );

export const findOwnReport = (db: Db, deviceId: string, id: string): Promise<Report | undefined> =>
  db.first(`select ${FOR_RESIDENT} from reports where id = $1 and device_id = $2`, [id, deviceId]);

const conditions: Record<InboxQuery['filter'], string> = {
  open: 'is_open',
  resolved: `status = 'resolved'`,
  rejected: `status = 'rejected'`,
  all: 'true',
};

export const selectInbox = (db: Db, query: InboxQuery): Promise<Page<StaffReport>> =>
  selectPage(
    db,
    {
      sql: `select ${FOR_STAFF} from reports
            where ${conditions[query.filter]} and ($1::text is null or lower(ref) || ' ' || search_text like $1)`,
      values: [query.q ? `%${fold(query.q).replace(/[\\%_]/g, '\\$&')}%` : null],
      ...NEWEST_FIRST,
    },
    query,
  );

export const findReport = (db: Db, id: string): Promise<StoredReport | undefined> =>
  db.first(`select ${FOR_STAFF} from reports where id = $1`, [id]);

/** Holds it until the transaction ends, so that two clerks cannot both close it. */
export const lockReport = (db: Db, id: string): Promise<StoredReport | undefined> =>
  db.first(`select ${FOR_STAFF} from reports where id = $1 for update`, [id]);

export const saveProgress = (
  { db, now }: Context,
  { id, status, staffNote }: Report,
): Promise<StoredReport> =>
  db.one(
    `update reports set status = $2, staff_note = $3, updated_at = $4 where id = $1 returning ${FOR_STAFF}`,
    [id, status, staffNote, now],
  );

export const findPhoto = (
  db: Db,
  reportId: string,
  photoId: string,
): Promise<{ fileId: string } | undefined> =>
  db.first(`select file_id from report_photos where report_id = $1 and file_id = $2`, [reportId, photoId]);

export const countOpenReports = (db: Db): Promise<number> => countRows(db, 'reports where is_open');

export const allReports = (db: Db): AsyncIterable<Omit<Report, 'photoUrls'>> =>
  cursor(db, `select * from reports order by created_at desc, id desc`);
