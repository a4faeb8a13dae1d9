import { z } from 'zod';

/** A raw / ? or # in a password ends the host early, which leaves the password's @ behind it. */
const hasWholeLogin = (url: string): boolean => !/^\w+:\/\/[^/?#@]*:[^@]*[/?#][^@=]*@/.test(url);
const ENCODE_PASSWORD = 'must have its password percent-encoded (%23 for #, %2F for /, %3F for ?)';

const address = (protocol: RegExp, example: string): z.ZodString =>
  z
    .string()
    .refine(hasWholeLogin, { error: ENCODE_PASSWORD, abort: true })
    .check(z.url({ protocol, hostname: /./, error: `must be an address such as ${example}`, abort: true }));

const wholeNumber = (most: number, error: string): z.ZodCoercedNumber =>
  z.coerce.number(error).int().min(0).max(most);

const environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/belfry')
    .refine(hasWholeLogin, ENCODE_PASSWORD),
  PUBLIC_URL: address(/^https?$/, 'https://app.town.example')
    .regex(/^\w+:\/\/[^/?#]+\/*$/, 'must have no path: Belfry needs a host name of its own')
    .transform((url) => new URL(url).origin),
  APP_SECRET: z.string().min(32, 'must be at least 32 random characters (try: openssl rand -hex 32)'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.town.example'),
  MAIL_FROM: z
    .string()
    .regex(
      /^(?:[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
      'must be like Town Hall <hall@town.example>',
    ),
  PORT: wholeNumber(65535, 'must be a port number').default(3000),
  HOST: z.string().default('127.0.0.1'),
  REPLY_ADDRESS: z
    .string()
    .regex(/^[^\s<>@+]+@[^\s<>@]+$/, 'must be a bare address with no +tag, such as replies@town.example')
    .optional(),
  IMAP_URL: address(/^imaps?$/, 'imaps://user:password@mail.town.example').optional(),
  PUSH_RELAY_URL: address(/^https?$/, 'http://localhost:8088').optional(),
  TRUSTED_PROXY_HOPS: wholeNumber(10, 'must be a whole number from 0 to 10').default(0),
  EXPO_PUBLIC_MAPS_WEB_KEY: z.string().optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^\w{10}\.[\w.-]+$/, 'must be the team id, a dot and the bundle id')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be like fr.town.app')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .regex(/^([\dA-F:]{95},?)+$/, 'must be SHA-256 fingerprints (AB:CD:…), separated by commas')
    .optional(),
});

export type Settings = z.infer<typeof environment>;

/** A problem that the operator can mend. Its message is printed as it is, without a stack. */
export class OperatorError extends Error {}

export function readSettings(variables: Readonly<Record<string, string | undefined>>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = environment.safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is not set'}.`;
  });
  throw new OperatorError(problems.join('\n'));
}
