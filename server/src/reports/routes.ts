import { found } from '@belfry/core/api/refusal';
import {
  getMyReport,
  getMyReportPhoto,
  listMyReports,
  sendReport,
  uploadReportPhoto,
  type Receipt,
} from '@belfry/core/reports/api';
import { labelOf } from '@belfry/core/reports/labels';
import { changeReport, getReport, getReportPhoto, listReports } from '@belfry/core/reports/staffApi';
import { HOUR } from '@belfry/core/time/days';
import { prepareFile } from '../files/prepare';
import { requireOwnUploads, sendFile, storeFile } from '../files/store';
import type { Limit } from '../http/limits';
import { route, type Call, type Route } from '../http/route';
import { mailStaff } from '../team/mailStaff';
import { advanceReport } from './progress';
import { findOwnReport, findPhoto, findReport, insertReport, selectInbox, selectOwnReports } from './queries';

const reportsPerDevice: Limit = { name: 'reports-device', most: 20, per: HOUR };
const reportsPerNetwork: Limit = { name: 'reports-network', most: 600, per: HOUR };
const photosPerDevice: Limit = { name: 'report-photos-device', most: 60, per: HOUR };
const photosPerNetwork: Limit = { name: 'report-photos-network', most: 600, per: HOUR };

async function receiveReport(call: Call<typeof sendReport>): Promise<Receipt> {
  await requireOwnUploads(call.db, call.body.photoIds, call.deviceId, 'photoIds');
  const receipt = await insertReport(call, call.body);
  const { en, fr } = labelOf(call.body);
  const subject = {
    en: `New report ${receipt.ref}: ${en}`,
    fr: `Nouveau signalement ${receipt.ref} : ${fr}`,
  };
  await mailStaff(call, 'reports', subject, `/staff/reports/${receipt.id}`);
  return receipt;
}

async function sendPhoto({
  db,
  params,
  query,
}: Call<typeof getMyReportPhoto | typeof getReportPhoto>): Promise<Response> {
  const { fileId } = found(await findPhoto(db, params.id, params.photoId));
  return sendFile(db, fileId, query.size);
}

export const reportsRoutes: Route[] = [
  route(
    uploadReportPhoto,
    async (call) => {
      const photo = await prepareFile(call.file, 'image');
      return storeFile(call, photo, { public: false, feature: 'reports', uploaderId: call.deviceId });
    },
    {
      transaction: false,
      limits: (call) => [
        [photosPerDevice, call.deviceId],
        [photosPerNetwork, call.network()],
      ],
    },
  ),
  route(sendReport, receiveReport, {
    limits: (call) => [
      [reportsPerDevice, call.deviceId],
      [reportsPerNetwork, call.network()],
    ],
  }),
  route(listMyReports, ({ db, deviceId, query }) => selectOwnReports(db, deviceId, query)),
  route(getMyReport, async ({ db, deviceId, params }) => found(await findOwnReport(db, deviceId, params.id))),
  route(getMyReportPhoto, async (call) => {
    found(await findOwnReport(call.db, call.deviceId, call.params.id));
    return sendPhoto(call);
  }),
  route(listReports, ({ db, query }) => selectInbox(db, query)),
  route(getReport, async ({ db, params }) => found(await findReport(db, params.id))),
  route(changeReport, (call) => advanceReport(call, call.params.id, call.body)),
  route(getReportPhoto, sendPhoto),
];
