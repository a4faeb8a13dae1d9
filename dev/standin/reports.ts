import { randomUUID } from 'node:crypto';
import { API_PREFIX, pathOf } from '@belfry/core/api/endpoint';
import { reportFault } from '@belfry/core/defibrillators/api';
import {
  getMyReport,
  getMyReportPhoto,
  listMyReports,
  sendReport,
  uploadReportPhoto,
  type Report,
} from '@belfry/core/reports/api';
import type { Content } from './content';
import { byId, listsByDevice, pageOf, references, route, type Route } from './route';
import { createUploads } from './uploads';

/** Reports of problems, and of faulty defibrillators. */
export function reportRoutes({ defibrillators }: Content): Route[] {
  const reportsOf = listsByDevice<Report>();
  const nextReference = references('R');
  const photos = createUploads();
  return [
    route(uploadReportPhoto, photos.store),
    route(sendReport, (call) => {
      const [id, createdAt] = [randomUUID(), call.now.toISOString()];
      const report: Report = {
        ...call.body,
        id,
        ref: nextReference(call),
        photoUrls: call.body.photoIds.map(
          (photoId) => API_PREFIX + pathOf(getMyReportPhoto, { id, photoId }),
        ),
        status: 'received',
        staffNote: null,
        createdAt,
        updatedAt: createdAt,
      };
      reportsOf(call).unshift(report);
      return report;
    }),
    route(listMyReports, (call) => pageOf(reportsOf(call), call.query)),
    route(getMyReport, (call) => byId(reportsOf(call), call.params.id)),
    route(getMyReportPhoto, (call) => photos.send(call, call.params.photoId)),
    route(reportFault, ({ params, now }) => {
      const defibrillator = byId(defibrillators, params.id);
      defibrillator.status = 'under_check';
      defibrillator.updatedAt = now.toISOString();
      return { id: randomUUID() };
    }),
  ];
}
