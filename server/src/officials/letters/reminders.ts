import { isWorkingDay, needsReminder } from '@belfry/core/officials/dueDate';
import { clockTimeOf, dayOf, todayIn, type Day } from '@belfry/core/time/days';
import { formatsFor } from '@belfry/core/time/formats';
import { inTransaction, type Context } from '../../context';
import { recurringJob } from '../../jobs/job';
import { composeMail, type MailBlock } from '../../mail/compose';
import { queueMail } from '../../mail/outbox';
import { lockWaitingFor, update, type Conversation } from '../conversations/store';
import { record } from '../conversations/trail';
import { officialWording } from './officialWording';
import { ensureParticipant, issueLink } from './participants';
import { passOn } from './toOfficial';

const NOT_BEFORE = '08:00';

/** It holds references and no resident's words, so erasing one conversation need not touch it. */
async function mailList(
  context: Context,
  to: string,
  waiting: readonly Conversation[],
  today: Day,
): Promise<void> {
  const { db, town, settings } = context;
  const say = officialWording[town.language];
  const blocks: MailBlock[] = [say.reminder];
  for (const conversation of waiting) {
    const { ref, dueOn } = conversation;
    const { link } = await issueLink(
      context,
      await ensureParticipant(db, conversation, 'official'),
      'answer',
    );
    const describe = dueOn < today ? say.lateSince : say.dueOn;
    blocks.push({ link, label: describe(ref, formatsFor(town.language, town.timeZone).day(dueOn)) });
  }
  await queueMail(context, {
    ...composeMail(to, say.reminderSubject(waiting.length), blocks),
    replyTo: settings.REPLY_ADDRESS,
    confidential: true,
  });
}

async function remind(context: Context, official: { id: string; email: string }, today: Day): Promise<void> {
  const { db, town } = context;
  const waiting = (await lockWaitingFor(db, official.id)).filter(
    ({ readerEmail, withTeam, bounced }) => readerEmail === official.email && !withTeam && !bounced,
  );
  // What reached them today is fresh in their mailbox, however short the town's answer time.
  const pressing = waiting.filter(
    (conversation) =>
      needsReminder(conversation, today, town) && dayOf(conversation.updatedAt, town.timeZone) < today,
  );
  const [first] = pressing;
  if (!first) return;
  for (const conversation of pressing) {
    await update(db, conversation, { remindedOn: today });
    await record(context, conversation, 'reminded', { to: conversation.officialName });
  }
  await (waiting.length > 1
    ? mailList(context, official.email, waiting, today)
    : passOn(context, first, 'reminder'));
}

/** Hourly, because the schedule is in UTC and the town's morning is not. */
export const remindOfficials = recurringJob('remind-officials', '11 * * * *', async (context) => {
  const { db, now, town } = context;
  const today = todayIn(context);
  if (!isWorkingDay(today, town) || clockTimeOf(now, town.timeZone) < NOT_BEFORE) return;
  const officials = await db.rows<{ id: string; email: string }>(
    `select id, email from officials where active and email is not null`,
  );
  for (const official of officials) await inTransaction(context, (within) => remind(within, official, today));
});
