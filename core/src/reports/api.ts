import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, pageQuery } from '../api/shapes';
import { fileQuery, MEGABYTE } from '../files/api';
import { optionalPosition, wholePosition } from '../geo/fields';
import { email, id, idParams, optional, says, text } from '../validation/fields';

export const REPORT_LIMITS = { text: 2000, photos: 3, photoBytes: MEGABYTE } as const;

export const reportStatus = z.enum(['received', 'in_progress', 'resolved', 'rejected']);
export type ReportStatus = z.infer<typeof reportStatus>;

export const reportCategory = z.enum(['road', 'lighting', 'cleanliness', 'noise', 'other', 'suggestion']);
export type ReportCategory = z.infer<typeof reportCategory>;

const kind = z.enum(['problem', 'suggestion']);

/** What a resident fills in. */
export const reportFields = z.object({
  category: reportCategory,
  text: text(10, REPORT_LIMITS.text),
  ...optionalPosition,
  contactEmail: optional(email),
});

const newReport = reportFields
  .extend({
    kind,
    category: optional(reportCategory).transform((category) => category ?? 'suggestion'),
    photoIds: z.array(id).max(REPORT_LIMITS.photos).default([]),
  })
  .check(wholePosition)
  .refine(
    (report) => report.kind === 'suggestion' || report.category !== 'suggestion',
    says({ en: 'Choose what the problem is about.', fr: 'Choisissez la nature du problème.' }, 'category'),
  );
export type NewReport = z.infer<typeof newReport>;

export const report = z.object({
  id,
  ref: z.string(),
  kind,
  category: reportCategory,
  text: z.string(),
  /** They answer only to the device that sent the report, or to staff. */
  photoUrls: z.array(z.string()),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  contactEmail: z.string().nullable(),
  status: reportStatus,
  /** The town hall's reply, which the resident reads. */
  staffNote: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Report = z.infer<typeof report>;

const receipt = report.pick({ id: true, ref: true, status: true });
export type Receipt = z.infer<typeof receipt>;

const fromDevice = { access: 'device', feature: 'reports' } as const;
const ownRead = { ...fromDevice, method: 'get', ownItems: true } as const;

export const uploadReportPhoto = endpoint({
  ...fromDevice,
  method: 'post',
  path: '/reports/photos',
  summary: "Store a photo, whose id then goes in a report's photoIds",
  upload: { maxBytes: REPORT_LIMITS.photoBytes },
  response: z.object({ id }),
});

export const sendReport = endpoint({
  ...fromDevice,
  method: 'post',
  path: '/reports',
  summary: 'Report a problem or make a suggestion',
  body: newReport,
  response: receipt,
});

export const listMyReports = endpoint({
  ...ownRead,
  path: '/reports',
  summary: "This device's reports, newest first",
  query: pageQuery,
  response: page(report),
});

export const getMyReport = endpoint({
  ...ownRead,
  path: '/reports/{id}',
  summary: "One of this device's reports",
  params: idParams,
  response: report,
});

export const getMyReportPhoto = endpoint({
  ...ownRead,
  path: '/reports/{id}/photos/{photoId}',
  summary: "A photo of one of this device's reports",
  params: z.object({ id, photoId: id }),
  query: fileQuery,
  response: 'download',
});
