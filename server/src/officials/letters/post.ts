import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { composeMail, type MailBlock } from '../../mail/compose';
import { queueMail } from '../../mail/outbox';
import { hash, keyedHash } from '../../secrets';
import { saveToken, type Participant, type Party } from './participants';
import { tokenFrom, withoutSecrets } from './tokens';

export const DELIVERY_JOB = 'record-message-delivery';

export interface Delivery {
  participantId: string;
  /** The mail carries the resident's words to the official, so its acceptance is "Passed on". */
  passesOn: boolean;
}

export interface Letter {
  subject: string;
  /** What is false or empty is left out. */
  blocks: readonly (MailBlock | false | undefined)[];
  passesOn?: boolean;
}

export interface SentLetter {
  subject: string;
  text: string;
}

/** The token is derived from the participant's random id, so every mail repeats it though only its hash is stored. */
async function replyAddressOf(context: Context, participant: Participant): Promise<string | undefined> {
  const { settings } = context;
  if (!settings.REPLY_ADDRESS) return undefined;
  const token = tokenFrom(keyedHash(settings, 'reply', participant.id));
  await saveToken(context, participant, 'reply', token);
  return settings.REPLY_ADDRESS.replace('@', `+${token}@`);
}

/** Queues a mail to one participant, and keeps its text so as to know it again when they quote it. */
export async function post(
  context: Context,
  { participant, conversation }: Party,
  letter: Letter,
): Promise<void> {
  const mail = composeMail(
    participant.email,
    letter.subject,
    letter.blocks.flatMap((block) => block || []),
  );
  await context.db.run(`insert into sent_letters (participant_id, subject, text) values ($1, $2, $3)`, [
    participant.id,
    mail.subject,
    withoutSecrets(mail.text),
  ]);
  const thread = `<${hash(participant.id).slice(0, 24)}@${new URL(context.settings.PUBLIC_URL).hostname}>`;
  const payload: Delivery = { participantId: participant.id, passesOn: letter.passesOn ?? false };
  await queueMail(
    context,
    {
      ...mail,
      replyTo: await replyAddressOf(context, participant),
      confidential: conversation.handling === 'personal',
      headers: { References: thread },
    },
    { about: participant.id, onOutcome: { job: { name: DELIVERY_JOB }, payload } },
  );
}

export const selectSentLetters = (db: Db, to: readonly Participant[]): Promise<SentLetter[]> =>
  db.rows(
    `select subject, text from sent_letters where participant_id = any($1) order by number desc limit 50`,
    [to.map(({ id }) => id)],
  );
