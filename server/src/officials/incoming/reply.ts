import { Refusal } from '@belfry/core/api/refusal';
import { ATTACHMENT_MAX_BYTES } from '@belfry/core/officials/conversation';
import type { Attachment, ParsedMail } from 'mailparser';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { asUpload } from '../../files/temporary';
import { answerAsOfficial } from '../conversations/answer';
import { storeAttachment } from '../conversations/entries';
import { addFollowUp } from '../conversations/followUp';
import { maskPrivate } from '../conversations/masking';
import { selectHolders, type Participant, type Party } from '../letters/participants';
import { selectSentLetters } from '../letters/post';
import { tokensIn } from '../letters/tokens';
import { tellOfficial } from '../letters/toOfficial';
import { mailSender } from '../letters/toResident';
import { ownWordsOf } from './ownWords';
import { senderOf, storable, textOf } from './parse';

const MOST_FILES = 10;
const LARGEST_LOGO = 30 * 1024;

/** What a person wrote by mail, fit for the other side to read. */
export interface Reply {
  from: string;
  body: string;
  files: { name: string; bytes: Buffer }[];
  /** One of our tokens was still in it once the quote was cut, or it quoted someone else's letter. */
  hadToken: boolean;
}

/** A signature's logo, or the signature of a signed mail. */
const isDecoration = ({ related, size, contentType }: Attachment): boolean =>
  (related === true && contentType.startsWith('image/') && size < LARGEST_LOGO) ||
  contentType.endsWith('-signature');

export async function readReply(db: Db, participant: Participant, mail: ParsedMail): Promise<Reply> {
  const from = senderOf(mail);
  const text = textOf(mail);
  // A reply sent to the wrong conversation quotes another one, which this one's readers must not see.
  const quoted = await selectHolders(db, tokensIn(text));
  const words = ownWordsOf(text, await selectSentLetters(db, [participant, ...quoted]));
  const surviving = await selectHolders(db, tokensIn(words));
  const hidden = participant.role === 'official' ? [participant.email, from] : [];
  return {
    from,
    body: maskPrivate(words, hidden),
    hadToken: surviving.length > 0 || quoted.some(({ id }) => id !== participant.id),
    files: mail.attachments
      .filter((attachment) => !isDecoration(attachment))
      .map(({ filename = 'file', content }) => ({
        name: maskPrivate(storable(filename), hidden),
        bytes: content,
      })),
  };
}

async function storeFiles(
  context: Context,
  files: Reply['files'],
  uploaderId: string,
): Promise<{ attachmentIds: string[]; leftOut: string[] }> {
  const [attachmentIds, leftOut]: [string[], string[]] = [[], []];
  const unlessRefused = (error: unknown): undefined => {
    if (!(error instanceof Refusal)) throw error;
  };
  for (const file of files) {
    const fits = attachmentIds.length < MOST_FILES && file.bytes.length <= ATTACHMENT_MAX_BYTES;
    const stored =
      fits &&
      (await asUpload(file, (upload) => storeAttachment(context, upload, uploaderId)).catch(unlessRefused));
    if (stored) attachmentIds.push(stored.id);
    else leftOut.push(file.name);
  }
  return { attachmentIds, leftOut };
}

export async function tellNothingWasSent(
  context: Context,
  { participant, conversation }: Party,
): Promise<void> {
  const tell = participant.role === 'official' ? tellOfficial : mailSender;
  if (!participant.revoked) await tell(context, conversation, 'not_sent');
}

/** Adds a reply to its conversation, in the name of the participant whose reply address it came to. */
export async function acceptReply(
  context: Context,
  party: Party,
  reply: Reply,
): Promise<'answer' | 'follow_up' | 'empty'> {
  const { participant, conversation } = party;
  const { attachmentIds, leftOut } = await storeFiles(context, reply.files, participant.id);
  const words = { body: reply.body, attachmentIds };
  if (!reply.body && attachmentIds.length === 0) {
    await tellNothingWasSent(context, party);
    return 'empty';
  }
  if (participant.role === 'official') {
    await answerAsOfficial(context, party, words, leftOut);
    return 'answer';
  }
  await addFollowUp(context, conversation, words);
  if (leftOut.length > 0) await mailSender(context, conversation, 'left_out');
  return 'follow_up';
}
