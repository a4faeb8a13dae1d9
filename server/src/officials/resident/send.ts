import type { ResponseOf } from '@belfry/core/api/endpoint';
import { Refusal } from '@belfry/core/api/refusal';
import type { sendMessage } from '@belfry/core/officials/api';
import { todayIn } from '@belfry/core/time/days';
import type { BatchQuery } from '../../db/batches';
import { requireOwnUploads } from '../../files/store';
import type { Call } from '../../http/route';
import { MOST_ATTEMPTS } from '../../jobs/job';
import { keyedHash } from '../../secrets';
import { senderBlocked } from '../conversations/abuse';
import { dueDateFromNow } from '../conversations/reopening';
import { dispatchNewMessages } from './announce';

type Receipt = ResponseOf<typeof sendMessage>;

const refusals = {
  not_found: () =>
    new Refusal(404, 'not_found', {
      en: 'This person is no longer on the council. Choose someone else.',
      fr: 'Cette personne ne siège plus au conseil. Choisissez un autre élu.',
    }),
  sender_blocked: senderBlocked,
  handling_changed: () =>
    new Refusal(409, 'handling_changed', {
      en: 'This official no longer takes personal messages, so yours was not sent. The town hall team would read a new one.',
      fr: 'Cet élu ne reçoit plus de messages personnels : le vôtre n’a pas été envoyé. Un nouveau message serait lu par l’équipe de la mairie.',
    }),
};

const SEND_MESSAGES: BatchQuery = {
  name: 'send-messages',
  sql: `select * from send_messages(batch, '${dispatchNewMessages.name}', ${MOST_ATTEMPTS})`,
};

interface Outcome {
  refusal: keyof typeof refusals | null;
  receipt: Receipt;
}

export async function takeMessage(call: Call<typeof sendMessage>): Promise<Receipt> {
  const { db, body, deviceId, now } = call;
  await requireOwnUploads(db, body.attachmentIds, deviceId, 'attachmentIds');
  const outcome = await db.batched<Outcome>(SEND_MESSAGES, {
    addressee: call.params.id,
    shown: body.handling,
    device: deviceId,
    sender_email: body.replyEmail,
    sender_hash: keyedHash(call.settings, body.replyEmail),
    sender: body.senderName,
    language: call.language,
    subject: body.subject,
    body: body.body,
    file_ids: body.attachmentIds,
    sent_at: now,
    year: todayIn(call).slice(0, 4),
    due: dueDateFromNow(call),
    request: call.requestHash,
  });
  if (!outcome) throw new Error('The message was neither taken nor refused.');
  if (outcome.refusal) throw refusals[outcome.refusal]();
  return outcome.receipt;
}
