import { invalidField, type Refusal } from '@belfry/core/api/refusal';
import { CODE_TRIES } from '@belfry/core/auth/api';
import type { Context } from '../../context';
import { keyedHash } from '../../secrets';
import { update, type Conversation } from '../conversations/store';
import { record } from '../conversations/trail';
import { revokeParticipants } from '../letters/participants';
import { acknowledge, mailLatestAnswer, mailSender } from '../letters/toResident';

/** Gives its refusal back and does not throw it, so that the try that it counted is committed. */
export async function tryCode(
  context: Context,
  conversation: Conversation,
  code: string,
): Promise<Refusal | undefined> {
  const { db, settings } = context;
  if (conversation.addressState === 'confirmed') return undefined;
  if (conversation.codeTries >= CODE_TRIES) {
    return invalidField('code', {
      en: 'That was too many tries. Ask for a new code.',
      fr: 'Trop d’essais. Demandez un nouveau code.',
    });
  }
  if (conversation.codeHash !== keyedHash(settings, conversation.id, code)) {
    await update(db, conversation, { codeTries: conversation.codeTries + 1 });
    return invalidField('code', {
      en: `This is not the latest code mailed for ${conversation.ref}.`,
      fr: `Ce n’est pas le dernier code envoyé pour ${conversation.ref}.`,
    });
  }
  const confirmed = await update(db, conversation, {
    addressState: 'confirmed',
    codeHash: null,
    senderBounced: false,
  });
  await record(context, confirmed, 'address_confirmed');
  await mailSender(context, confirmed, 'confirmed');
  return undefined;
}

export async function changeAddress(
  context: Context,
  before: Conversation,
  replyEmail: string,
): Promise<void> {
  const { db, settings } = context;
  if (before.addressState === 'confirmed') {
    throw invalidField('replyEmail', {
      en: 'Your address is confirmed, so it can no longer be changed.',
      fr: 'Votre adresse est confirmée : elle ne peut plus être modifiée.',
    });
  }
  const stopped = `select from stopped_addresses where device_id = $1 and email_hash = $2`;
  if (await db.run(stopped, [before.deviceId, keyedHash(settings, replyEmail)])) {
    throw invalidField('replyEmail', {
      en: 'The owner of this address has asked us not to write to it. Give another one.',
      fr: 'Le titulaire de cette adresse a demandé à ne plus recevoir ces e-mails. Indiquez-en une autre.',
    });
  }
  const conversation = await update(db, before, {
    replyEmail,
    addressState: 'unconfirmed',
    senderBounced: false,
  });
  if (replyEmail !== before.replyEmail) {
    await revokeParticipants(db, [conversation.id], ['resident']);
    await record(context, conversation, 'address_corrected');
    await mailLatestAnswer(context, conversation);
  }
  if (conversation.announced) await acknowledge(context, conversation);
}

/** "This wasn't me": no more mail to this address about anything that this device has sent, or will send. */
export async function stopMailTo(context: Context, { deviceId, replyEmail }: Conversation): Promise<void> {
  const { db, settings, now } = context;
  await db.run(`insert into stopped_addresses values ($1, $2, $3) on conflict do nothing`, [
    deviceId,
    keyedHash(settings, replyEmail),
    now,
  ]);
  const stopped = await db.rows<{ id: string }>(
    `update conversations set address_state = 'stopped', code_hash = null
     where device_id = $1 and reply_email = $2 and address_state <> 'stopped' returning id`,
    [deviceId, replyEmail],
  );
  await revokeParticipants(
    db,
    stopped.map(({ id }) => id),
    ['resident'],
  );
  for (const conversation of stopped) await record(context, conversation, 'mail_stopped');
}
