import type { Localized } from '@belfry/core/i18n/language';
import { requestsManifest } from '@belfry/core/requests/features';
import { whenText } from '@belfry/core/requests/rules';
import type { Decision } from '@belfry/core/requests/staffApi';
import { formatsFor } from '@belfry/core/time/formats';
import type { Context } from '../context';
import { composeMail, type MailBlock } from '../mail/compose';
import { queueMail } from '../mail/outbox';
import { notifyDevice } from '../notifications/notify';
import type { StoredRequest } from './queries';

const titles: Record<Decision['status'], Localized> = {
  accepted: { en: 'Your request is accepted', fr: 'Votre demande est acceptée' },
  declined: { en: 'Your request was declined', fr: 'Votre demande a été refusée' },
  cancelled: { en: 'The town hall has cancelled your request', fr: 'La mairie a annulé votre demande' },
};

const howToCancel: Localized = {
  en: 'If your plans change, cancel under My requests in the app, or tell the town hall.',
  fr: 'En cas d’empêchement, annulez depuis Mes demandes dans l’application, ou prévenez la mairie.',
};

/** Nobody has confirmed the address, so the mail holds the town's words and none of the sender's. */
function blocksOf(request: StoredRequest, timeZone: string): MailBlock[] {
  const { offer, answer, language, feature, status } = request;
  const facts = [offer.name, whenText(request, formatsFor(language, timeZone)), offer.place];
  const blocks: MailBlock[] = [facts.filter(Boolean).join('\n')];
  if (answer) blocks.push({ quote: answer });
  if (status !== 'accepted') return blocks;
  if (offer.instructions)
    blocks.push(`${requestsManifest(feature).texts.instructions[language]}\n${offer.instructions}`);
  return [...blocks, howToCancel[language]];
}

export async function tellResident(
  context: Context,
  request: StoredRequest,
  news: Decision['status'],
): Promise<void> {
  const { id, ref, feature, deviceId, email, language } = request;
  if (!deviceId || !email) return;
  const title = titles[news];
  await notifyDevice(context, deviceId, {
    feature,
    title,
    body: { en: `Open ${ref} for the details.`, fr: `Ouvrez ${ref} pour en savoir plus.` },
    link: `/my-requests/${id}`,
  });
  const blocks = [`${title[language]}.`, ...blocksOf(request, context.town.timeZone)];
  await queueMail(context, composeMail(email, `${title[language]} · ${ref}`, blocks), { about: id });
}
