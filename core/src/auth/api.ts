import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done } from '../api/shapes';
import { MINUTE } from '../time/days';
import { email, id, instant, says } from '../validation/fields';

export const CODE_LIFETIME = 10 * MINUTE;
export const CODE_TRIES = 5;

export const role = z.enum(['parent', 'staff']);
export type Role = z.infer<typeof role>;

export const user = z.object({ id, email: z.string(), displayName: z.string(), role, createdAt: instant });
export type User = z.infer<typeof user>;

/** A mailed code. People copy it with spaces in and around it. */
export const sixDigitCode = z
  .string()
  .max(20)
  .overwrite((value) => value.replace(/\s/g, ''))
  .refine(
    (value) => /^\d{6}$/.test(value),
    says({ en: 'Enter the six digits from the e-mail.', fr: 'Saisissez les six chiffres reçus par e-mail.' }),
  );

export const requestCode = endpoint({
  method: 'post',
  path: '/auth/code',
  summary: 'Mail a sign-in code. The answer is the same for any address.',
  access: 'public',
  feature: null,
  body: z.object({ email }),
  response: done,
});

export const verifyCode = endpoint({
  method: 'post',
  path: '/auth/verify',
  summary: 'Trade a mailed code for a session. A new address becomes a parent.',
  access: 'public',
  feature: null,
  body: z.object({ email, code: sixDigitCode }),
  response: z.object({ token: z.string(), role, user }),
});

export const getMe = endpoint({
  method: 'get',
  path: '/auth/me',
  summary: 'The signed-in user',
  access: 'user',
  feature: null,
  response: user,
});

export const endSession = endpoint({
  method: 'delete',
  path: '/auth/session',
  summary: 'Sign out on this device',
  access: 'user',
  feature: null,
  response: done,
});

export const endAllSessions = endpoint({
  method: 'delete',
  path: '/auth/sessions',
  summary: 'Sign out on every device',
  access: 'user',
  feature: null,
  response: done,
});
