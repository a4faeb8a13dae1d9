import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, searchQuery } from '../api/shapes';
import { idParams, text } from '../validation/fields';
import { getMyReportPhoto, report, reportStatus, type ReportStatus } from './api';

/** Where a report may go from each status. */
export const nextStatuses: Record<ReportStatus, readonly Exclude<ReportStatus, 'received'>[]> = {
  received: ['in_progress'],
  in_progress: ['rejected', 'resolved'],
  resolved: [],
  rejected: [],
};

export const reportFilters = ['open', 'resolved', 'rejected', 'all'] as const;
const inboxQuery = searchQuery.extend({ filter: z.enum(reportFilters).default('all') });
export type InboxQuery = z.infer<typeof inboxQuery>;

/** Once anonymised, a report keeps only its reference, category, status and dates. */
const staffReport = report.extend({ anonymised: z.boolean() });
export type StaffReport = z.infer<typeof staffReport>;

export const LONGEST_NOTE = 2000;
/** What is left out stays as it is. An empty note removes the note. */
const reportChanges = z.object({
  status: reportStatus.optional(),
  staffNote: text(0, LONGEST_NOTE).optional(),
});
export type ReportChanges = z.infer<typeof reportChanges>;

const staff = { access: 'staff', feature: 'reports' } as const;

export const listReports = endpoint({
  ...staff,
  method: 'get',
  path: '/staff/reports',
  summary: 'The reports inbox, newest first. The search covers text, reference and e-mail address',
  query: inboxQuery,
  response: page(staffReport),
});

export const getReport = endpoint({
  ...staff,
  method: 'get',
  path: '/staff/reports/{id}',
  summary: 'A report',
  params: idParams,
  response: staffReport,
});

export const changeReport = endpoint({
  ...staff,
  method: 'patch',
  path: '/staff/reports/{id}',
  summary: 'Move a report to its next status, or write its reply note. The resident is told',
  params: idParams,
  body: reportChanges,
  response: staffReport,
});

export const getReportPhoto = endpoint({
  ...staff,
  method: 'get',
  path: '/staff/reports/{id}/photos/{photoId}',
  summary: 'A photo of a report',
  params: getMyReportPhoto.params,
  query: getMyReportPhoto.query,
  response: 'download',
});
