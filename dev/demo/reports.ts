import { sendReport, uploadReportPhoto } from '@belfry/core/reports/api';
import { changeReport, type ReportChanges } from '@belfry/core/reports/staffApi';
import type { Demo } from './demo';
import { drawPicture } from './pictures';

export async function fillReports({ staff, parent, guest }: Demo): Promise<void> {
  async function handle(params: { id: string }, outcome: ReportChanges): Promise<void> {
    await staff.call(changeReport, { params, body: { status: 'in_progress' } });
    await staff.call(changeReport, { params, body: outcome });
  }

  const lamp = await parent.call(sendReport, {
    body: {
      kind: 'problem',
      category: 'lighting',
      text: 'The street lamp at 14 rue des Tanneurs has been dark for a week.',
    },
  });
  await handle(lamp, {
    status: 'resolved',
    staffNote: 'The lamp was replaced this morning. Thank you for telling us.',
  });

  const hedge = await guest().call(sendReport, {
    body: { kind: 'problem', category: 'other', text: 'My neighbour’s hedge hangs over my garden.' },
  });
  await handle(hedge, {
    status: 'rejected',
    staffNote: 'This is private land. The mediator can help, on Tuesdays at the town hall.',
  });

  await guest().call(sendReport, {
    body: { kind: 'suggestion', text: 'A few benches along the river path would help older walkers.' },
  });
  await guest().call(sendReport, {
    body: {
      kind: 'problem',
      category: 'cleanliness',
      text: 'A mattress and bags were left by the glass bank on avenue des Prés.',
      lat: 43.6101,
      lng: 3.8822,
      contactEmail: 'r.keller@home.example',
    },
  });

  const photo = await parent.call(uploadReportPhoto, { file: await drawPicture(3) });
  const pothole = await parent.call(sendReport, {
    body: {
      kind: 'problem',
      category: 'road',
      text: 'Deep pothole in front of the Riverside school. Cyclists swerve into the traffic to avoid it.',
      photoIds: [photo.id],
      lat: 43.6083,
      lng: 3.8746,
    },
  });
  await handle(pothole, { staffNote: 'The works team will fill it on Thursday.' });
}
