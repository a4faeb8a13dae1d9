import type { Localized } from '@belfry/core/i18n/language';
import { after, DAY } from '@belfry/core/time/days';
import { inTransaction, type Context } from '../context';
import { recurringJob } from '../jobs/job';
import { decide } from './decide';

/** Staff can still offer another time for an appointment, so they get a while to do it. */
const GRACE = 7 * DAY;

const tooLate: Localized = {
  en: 'The town hall could not answer before the time that you asked for. Please ask again if you still need it.',
  fr: 'La mairie n’a pas pu répondre avant la date demandée. Renouvelez votre demande si vous en avez encore besoin.',
};

async function declineLapsed(context: Context): Promise<void> {
  const lapsed = await context.db.rows<{ id: string; feature: string; language: keyof Localized }>(
    `select id, feature, language from requests
     where status = 'pending' and coalesce(ends_at, starts_at) < $1 and $1 > all (other_times::timestamptz[])
     for update skip locked`,
    [after(context.now, -GRACE)],
  );
  for (const { language, ...lookup } of lapsed)
    await decide(context, lookup, { status: 'declined', startsAt: null, answer: tooLate[language] });
}

/** Left waiting, a request would keep its sender in doubt, and their details, for ever. */
export const declineUnanswered = recurringJob('decline-unanswered-requests', '37 10 * * *', (context) =>
  inTransaction(context, declineLapsed),
);
