import { CODE_LIFETIME, CODE_TRIES } from '@belfry/core/auth/api';
import type { Language } from '@belfry/core/i18n/language';
import { after } from '@belfry/core/time/days';
import type { Context } from '../context';
import { job } from '../jobs/job';
import { composeMail } from '../mail/compose';
import { MailRejected } from '../mail/mailer';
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

interface CodeRequest {
  email: string;
  language: Language;
  askedAt: string;
}

/** Makes the code only when its mail leaves, so that it never waits in a queue in the clear. */
export const mailCode = job<CodeRequest>(
  'mail-sign-in-code',
  async (context, { email, language, askedAt }) => {
    const { db, mailer, now, settings, town } = context;
    if (now > after(askedAt, CODE_LIFETIME)) return;
    const code = newSixDigitCode();
    await db.run(
      `insert into sign_in_codes (email, code_hash, expires_at) values ($1, $2, $3)
     on conflict (email) do update set code_hash = $2, expires_at = $3, tries = 0`,
      [email, keyedHash(settings, email, code), after(now, CODE_LIFETIME)],
    );
    const { subject, intro, outro } = wording[language];
    await mailer
      .send(composeMail(email, `${subject} · ${town.name || 'Belfry'}`, [intro, { code }, outro]))
      .catch((error: unknown) => {
        if (!(error instanceof MailRejected)) throw error;
      });
  },
);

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
