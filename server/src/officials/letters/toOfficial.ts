import type { Entry } from '@belfry/core/officials/conversation';
import { getLinkAttachment } from '@belfry/core/officials/linkApi';
import { formatsFor } from '@belfry/core/time/formats';
import type { Context } from '../../context';
import type { MailBlock } from '../../mail/compose';
import { selectEntries, withFileUrls } from '../conversations/entries';
import { update, type Conversation } from '../conversations/store';
import { officialWording } from './officialWording';
import { ensureParticipant, issueLink, type Participant } from './participants';
import { post, type Letter } from './post';

type Wording = (typeof officialWording)['en'];

function entryBlocks({ town, settings }: Context, entries: Entry[], token: string): MailBlock[] {
  const say = officialWording[town.language];
  const formats = formatsFor(town.language, town.timeZone);
  return withFileUrls(entries, getLinkAttachment, { token }).flatMap((entry) => {
    const author = entry.author === 'resident' ? say.resident : (entry.authorName ?? say.team);
    return [
      ...(entries.length > 1 ? [`${author} · ${formats.dateTime(entry.createdAt)}`] : []),
      entry.kind === 'phone' ? say.byPhone : entry.body && { quote: entry.body },
      ...entry.attachments.map(({ name, url }) => ({
        label: say.attachment(name),
        link: settings.PUBLIC_URL + url,
      })),
    ];
  });
}

/** Every letter to an official ends with how to answer, and a fresh link. */
async function write(
  context: Context,
  conversation: Conversation,
  official: Participant,
  compose: (token: string) => Partial<Letter> & Pick<Letter, 'blocks'>,
): Promise<void> {
  const say = officialWording[context.town.language];
  const { token, link } = await issueLink(context, official, 'answer');
  const letter = compose(token);
  const howToAnswer = context.settings.REPLY_ADDRESS ? say.replyByMail : say.replyByLink;
  // With no mailbox of Belfry's own, a bounce can bring a letter's headers to the town's, which staff read.
  const discreet = conversation.handling === 'personal' && !context.settings.REPLY_ADDRESS;
  const subject = discreet ? say.personalSubject : conversation.subject;
  await post(
    context,
    { participant: official, conversation },
    {
      ...letter,
      subject: `[${conversation.ref}] ${letter.subject ?? subject}`,
      blocks: [...letter.blocks, howToAnswer, { link, label: say.open }, say.keepLink],
    },
  );
}

/** Mails the official the latest entry or, if the conversation is new to them, never reached them or is forgotten, all of it. */
export async function passOn(
  context: Context,
  conversation: Conversation,
  why: keyof Wording['news'],
): Promise<void> {
  if (!conversation.readerEmail || conversation.withTeam) return;
  const { db, town } = context;
  const official = await ensureParticipant(db, conversation, 'official');
  // A follow-up or a transfer overtook the first mail, and took the whole conversation with it.
  if (why === 'new' && !official.isNew) return;
  if (conversation.bounced) await update(db, conversation, { bounced: false });

  const say = officialWording[town.language];
  const { subject, senderName, replyEmail, addressState, handling, dueOn } = conversation;
  const entries = (await selectEntries(db, conversation.id)).slice(
    official.isNew || conversation.bounced || why === 'reminder' ? 0 : -1,
  );
  const sender = say.from([senderName, replyEmail].filter(Boolean).join(', '));
  const heading = `${sender} (${say.addressStates[addressState]})\n${say.about(subject)}`;
  await write(context, conversation, official, (token) => ({
    passesOn: why !== 'reminder' && why !== 'consent_refused',
    blocks: [
      say.news[why],
      heading,
      ...entryBlocks(context, entries, token),
      `${say.due(formatsFor(town.language, town.timeZone).day(dueOn))} ${say.readers[handling]}`,
    ],
  }));
}

/** Shows the official their answer as the resident got it. */
export async function sendReceipt(
  context: Context,
  conversation: Conversation,
  leftOut: readonly string[],
): Promise<void> {
  const say = officialWording[context.town.language];
  const sent = (await selectEntries(context.db, conversation.id)).slice(-1);
  await write(
    context,
    conversation,
    await ensureParticipant(context.db, conversation, 'official'),
    (token) => ({
      subject: say.receiptSubject,
      blocks: [
        say.receipt,
        ...entryBlocks(context, sent, token),
        leftOut.length > 0 && say.leftOut(leftOut.join(', ')),
      ],
    }),
  );
}

export async function tellOfficial(
  context: Context,
  conversation: Conversation,
  notice: keyof Wording['notices'],
): Promise<void> {
  if (!conversation.readerEmail) return;
  await write(context, conversation, await ensureParticipant(context.db, conversation, 'official'), () => ({
    blocks: [officialWording[context.town.language].notices[notice]],
  }));
}
