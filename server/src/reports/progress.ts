import { found, Refusal } from '@belfry/core/api/refusal';
import type { Localized } from '@belfry/core/i18n/language';
import type { ReportStatus } from '@belfry/core/reports/api';
import { statusLabels } from '@belfry/core/reports/labels';
import { nextStatuses, type ReportChanges } from '@belfry/core/reports/staffApi';
import type { Context } from '../context';
import { composeMail } from '../mail/compose';
import { queueMail } from '../mail/outbox';
import { notifyDevice } from '../notifications/notify';
import { lockReport, saveProgress, type StoredReport } from './queries';

const replied: Localized = {
  en: 'The town hall has replied to your report.',
  fr: 'La mairie a répondu à votre signalement.',
};

const movedTo: Partial<Record<ReportStatus, Localized>> = {
  in_progress: { en: 'Your report is now in progress.', fr: 'Votre signalement est en cours de traitement.' },
  resolved: { en: 'Your report has been resolved.', fr: 'Votre signalement est résolu.' },
  rejected: { en: 'Your report has been rejected.', fr: 'Votre signalement est classé sans suite.' },
};

/** Nobody has confirmed the address, so the mail carries the town's words and never the sender's. */
async function tellResident(context: Context, report: StoredReport, body: Localized): Promise<void> {
  const { id, ref, deviceId, contactEmail, staffNote, language } = report;
  const title = { en: `Report ${ref}`, fr: `Signalement ${ref}` };
  if (deviceId)
    await notifyDevice(context, deviceId, { feature: 'reports', title, body, link: `/my-reports/${id}` });
  if (!contactEmail) return;
  const subject = `${title[language]} · ${statusLabels[report.status][language]}`;
  const blocks = [body[language], ...(staffNote ? [{ quote: staffNote }] : []), context.town.name];
  await queueMail(context, composeMail(contactEmail, subject, blocks), { about: id });
}

function requireAllowed({ status: from, anonymised }: StoredReport, to: ReportStatus): void {
  if (anonymised) {
    throw new Refusal(409, 'anonymised', {
      en: 'This report has been anonymised, and can no longer be changed.',
      fr: 'Ce signalement a été anonymisé et ne peut plus être modifié.',
    });
  }
  if (to !== from && !nextStatuses[from].some((next) => next === to)) {
    throw new Refusal(409, 'status_order', {
      en: `A report cannot go from “${statusLabels[from].en}” to “${statusLabels[to].en}”.`,
      fr: `Un signalement ne peut pas passer de « ${statusLabels[from].fr} » à « ${statusLabels[to].fr} ».`,
    });
  }
}

/** Applies a clerk's changes and tells the resident. Sending the same again changes nothing and tells nobody. */
export async function advanceReport(
  context: Context,
  id: string,
  changes: ReportChanges,
): Promise<StoredReport> {
  const before = found(await lockReport(context.db, id));
  const status = changes.status ?? before.status;
  const staffNote = (changes.staffNote ?? before.staffNote) || null;
  requireAllowed(before, status);
  if (status === before.status && staffNote === before.staffNote) return before;

  const report = await saveProgress(context, { ...before, status, staffNote });
  // "We will come on Tuesday" must not be quoted again under "resolved".
  const newNote = staffNote === before.staffNote ? null : staffNote;
  const news = status === before.status ? newNote && replied : movedTo[status];
  if (news) await tellResident(context, { ...report, staffNote: newNote }, news);
  return report;
}
