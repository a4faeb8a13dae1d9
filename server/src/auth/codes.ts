import { CODE_LIFETIME, CODE_TRIES } from '@belfry/core/auth/api';
import type { Language } from '@belfry/core/i18n/language';
import { after } from '@belfry/core/time/days';
import type { Context } from '../context';
import { enqueue, job } from '../jobs/job';
import { recordSent } from '../jobs/recordSent';
import { composeMail } from '../mail/compose';
import { MailRejected } from '../mail/mailer';
import { outageOf } from '../mail/smtpErrors';
import { keyedHash, newSixDigitCode } from '../secrets';

const wording = {
  en: {
    subject: 'Your sign-in code',
    intro: 'Enter this code in the app to sign in:',
    outro: 'It works once, for 10 minutes. If you did not ask for it, you can ignore this e-mail.',
  },
  fr: {
    subject: 'Votre code de connexion',
    intro: 'Saisissez ce code dans l’application pour vous connecter :',
    outro: 'Il est valable une fois, pendant 10 minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  },
};

/** Makes the code only when its mail leaves, so that it never waits in a queue in the clear. */
export const mailCode = job<{ id: string; language: Language }>(
  'mail-sign-in-code',
  async ({ db, log, mailer, now, settings, town }, { id, language }) => {
    const asked = await db.first<{ email: string }>(
      `select email from sign_in_codes where id = $1 and asked_at >= $2 and not mailed and tries < $3`,
      [id, after(now, -CODE_LIFETIME), CODE_TRIES],
    );
    if (!asked) return;
    const code = newSixDigitCode();
    await db.run(`update sign_in_codes set code_hash = $2, expires_at = $3 where id = $1`, [
      id,
      keyedHash(settings, asked.email, code),
      after(now, CODE_LIFETIME),
    ]);
    const { subject, intro, outro } = wording[language];
    const mail = composeMail(asked.email, `${subject} · ${town.name || 'Belfry'}`, [intro, { code }, outro]);
    try {
      await mailer.send(mail);
    } catch (error) {
      if (error instanceof MailRejected) return log.warn('a sign-in code could not be delivered');
      await db.run(`update sign_in_codes set last_failed_at = $2, last_error = $3 where id = $1`, [
        id,
        now,
        outageOf(error),
      ]);
      throw error;
    }
    await recordSent(() =>
      db.run(`update sign_in_codes set mailed = true, last_error = null where id = $1`, [id]),
    );
  },
);

/** Has a new code mailed ahead of other mail. The new id withdraws the last code's job, if that still waits. */
export async function queueCode({ db, now }: Context, email: string, language: Language): Promise<void> {
  const { id } = await db.one<{ id: string }>(
    `insert into sign_in_codes (email, asked_at, expires_at) values ($1, $2, $3)
     on conflict (email) do update
       set id = excluded.id, asked_at = $2, expires_at = $3, code_hash = null, tries = 0, mailed = false
     returning id`,
    [email, now, after(now, CODE_LIFETIME)],
  );
  await enqueue(db, mailCode, { id, language }, { priority: -1 });
}

/** Counts a try. The right code uses up all that are left in the same statement, so it works once. */
export async function spendCode(
  { db, now, settings }: Context,
  email: string,
  code: string,
): Promise<boolean> {
  const attempt = await db.first<{ matches: boolean }>(
    `update sign_in_codes set tries = case when code_hash = $2 then $4 else tries + 1 end
     where email = $1 and expires_at > $3 and tries < $4
     returning code_hash = $2 as matches`,
    [email, keyedHash(settings, email, code), now, CODE_TRIES],
  );
  return attempt?.matches ?? false;
}

export const deleteExpiredCodes = ({ db, now }: Context): Promise<number> =>
  db.run(`delete from sign_in_codes where expires_at < $1`, [now]);
