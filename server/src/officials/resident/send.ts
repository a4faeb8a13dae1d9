import type { ResponseOf } from '@belfry/core/api/endpoint';
import { Refusal } from '@belfry/core/api/refusal';
import type { sendMessage } from '@belfry/core/officials/api';
import { dayOf } from '@belfry/core/time/days';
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

export async function takeMessage(call: Call<typeof sendMessage>): Promise<Receipt> {
  const { db, body, deviceId, now, town } = call;
  await requireOwnUploads(db, body.attachmentIds, deviceId, 'attachmentIds');
  const { refusal, receipt } = await db.one<{ refusal: keyof typeof refusals | null; receipt: Receipt }>(
    `select * from send_message($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)`,
    [
      call.params.id,
      body.handling,
      deviceId,
      body.replyEmail,
      keyedHash(call.settings, body.replyEmail),
      body.senderName,
      call.language,
      body.subject,
      body.body,
      body.attachmentIds,
      now,
      dayOf(now, town.timeZone).slice(0, 4),
      dueDateFromNow(call),
      dispatchNewMessages.name,
      MOST_ATTEMPTS,
      call.requestHash,
    ],
  );
  if (refusal) throw refusals[refusal]();
  return receipt;
}
