import type { Localized } from '@belfry/core/i18n/language';
import type { StaffMailTopic } from '@belfry/core/team/api';
import type { Context } from '../context';
import { composeMail } from '../mail/compose';
import { queueMail } from '../mail/outbox';

const openLabel: Localized = { en: 'Open in the staff console', fr: 'Ouvrir dans la console' };

/** Tells the colleagues who chose this topic that something waits at `path`. Keep residents' words out of `subject`. */
export async function mailStaff(
  context: Context,
  topic: StaffMailTopic,
  subject: Localized,
  path: string,
): Promise<void> {
  const { language } = context.town;
  const blocks = [
    subject[language],
    { link: context.settings.PUBLIC_URL + path, label: openLabel[language] },
  ];
  const readers = await context.db.rows<{ email: string }>(
    `select email from users where role = 'staff' and $1 = any(mail_topics)`,
    [topic],
  );
  for (const { email } of readers) await queueMail(context, composeMail(email, subject[language], blocks));
}
