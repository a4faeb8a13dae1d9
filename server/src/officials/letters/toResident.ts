import type { Handover } from '@belfry/core/officials/conversation';
import { formatsFor } from '@belfry/core/time/formats';
import type { Context } from '../../context';
import { notifyDevice } from '../../notifications/notify';
import { keyedHash, newSixDigitCode } from '../../secrets';
import { selectEntries } from '../conversations/entries';
import { devicesOf, update, type Conversation } from '../conversations/store';
import { ensureParticipant, issueLink } from './participants';
import { post, type Letter } from './post';
import { residentWording } from './residentWording';

type Wording = (typeof residentWording)['en'];
type Heading = keyof Wording['headings'];

/**
 * The one way in which mail goes to a sender. Anyone can type any address, so `blocks` never hold the
 * sender's words; their subject and the link to the conversation are added here, for a confirmed address only.
 */
async function write(
  context: Context,
  conversation: Conversation,
  heading: Heading,
  blocks: Letter['blocks'],
): Promise<void> {
  const { ref, addressState, language, subject } = conversation;
  if (addressState === 'stopped') return;
  const say = residentWording[language];
  const confirmed = addressState === 'confirmed';
  const resident = await ensureParticipant(context.db, conversation, 'resident');
  const { link } = await issueLink(context, resident, confirmed ? 'open' : 'not_me');
  const howToAdd = context.settings.REPLY_ADDRESS ? say.replyByMail : say.replyInApp;
  const ending = confirmed
    ? [say.yourMessage(subject), howToAdd, { link, label: say.open }]
    : [howToAdd, say.notYou, { link, label: say.notMe }];
  await post(
    context,
    { participant: resident, conversation },
    {
      subject: `[${ref}] ${say.headings[heading]}`,
      blocks: [...blocks, ...ending, context.town.name],
    },
  );
}

async function notify(context: Context, conversation: Conversation, heading: Heading): Promise<void> {
  const { id, ref } = conversation;
  await update(context.db, conversation, { unread: true });
  for (const deviceId of devicesOf(conversation)) {
    await notifyDevice(context, deviceId, {
      feature: 'officials',
      title: { en: residentWording.en.headings[heading], fr: residentWording.fr.headings[heading] },
      body: { en: `Reference ${ref}`, fr: `Référence ${ref}` },
      link: `/messages/${id}`,
    });
  }
}

/** Mails the reference and the due date and, to an address that is not confirmed, a new code. */
export async function acknowledge(context: Context, conversation: Conversation): Promise<void> {
  const { id, ref, language, officialName, dueOn, waiting, addressState } = conversation;
  const say = residentWording[language];
  const code = addressState === 'unconfirmed' && newSixDigitCode();
  if (code)
    await update(context.db, conversation, { codeHash: keyedHash(context.settings, id, code), codeTries: 0 });
  await write(context, conversation, 'received', [
    say.received(officialName, ref),
    waiting && say.due(formatsFor(language, context.town.timeZone).day(dueOn)),
    ...(code ? [say.enterCode, { code }] : []),
  ]);
}

export async function mailLatestAnswer(context: Context, conversation: Conversation): Promise<void> {
  const { id, ref, language } = conversation;
  const answer = (await selectEntries(context.db, id)).findLast(({ author }) => author !== 'resident');
  if (!answer) return;
  const say = residentWording[language];
  const files = answer.attachments.map(({ name }) => name).join(', ');
  await write(context, conversation, 'answered', [
    answer.kind === 'phone' ? say.answeredByPhone(ref) : say.answeredBy(answer.authorName ?? say.team, ref),
    answer.body && { quote: answer.body },
    files && say.attachments(files),
  ]);
}

export async function sendAnswer(context: Context, conversation: Conversation): Promise<void> {
  await notify(context, conversation, 'answered');
  await mailLatestAnswer(context, conversation);
}

export const mailSender = (
  context: Context,
  conversation: Conversation,
  news: keyof Wording['news'],
): Promise<void> =>
  write(context, conversation, news, [
    residentWording[conversation.language].news[news](conversation.officialName),
  ]);

/** By notification and by mail. */
export async function tellSender(
  context: Context,
  conversation: Conversation,
  news: keyof Wording['news'],
): Promise<void> {
  await notify(context, conversation, news);
  await mailSender(context, conversation, news);
}

export async function askSenderForConsent(
  context: Context,
  conversation: Conversation,
  { reason, handling, officialName }: Omit<Handover, 'id'>,
): Promise<void> {
  const say = residentWording[conversation.language];
  await notify(context, conversation, 'consent');
  await write(context, conversation, 'consent', [
    say.consentReasons[reason](conversation.officialName),
    say.consentTo[handling](officialName),
  ]);
}
