import { CODE_LIFETIME, CODE_TRIES } from '@belfry/core/auth/api';
import { wrongCode } from '@belfry/core/auth/refusals';
import { composeMail } from '@belfry/server/mail/compose';
import type { Mailer } from '@belfry/server/mail/mailer';
import { newSixDigitCode } from '@belfry/server/secrets';

export type SendMail = Mailer['send'];

interface Codes {
  mail(email: string): Promise<void>;
  /** Refuses any but the latest code mailed to this address. */
  spend(email: string, code: string): void;
}

export function createCodes(subject: string, sendMail: SendMail): Codes {
  const mailed = new Map<string, { code: string; expiresAt: number; tries: number }>();
  return {
    mail(email) {
      const code = newSixDigitCode();
      mailed.set(email, { code, expiresAt: Date.now() + CODE_LIFETIME, tries: 0 });
      return sendMail(composeMail(email, subject, ['Enter this code in the app:', { code }]));
    },
    spend(email, code) {
      const latest = mailed.get(email);
      if (!latest || latest.expiresAt <= Date.now() || ++latest.tries > CODE_TRIES || latest.code !== code)
        throw wrongCode();
      mailed.delete(email);
    },
  };
}
