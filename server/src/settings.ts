import { z } from 'zod';

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const environment = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/belfry'),
  PUBLIC_URL: address(/^https?$/, 'https://app.town.example').transform((url) => url.replace(/\/+$/, '')),
  APP_SECRET: z.string().min(32, 'must be at least 32 random characters (try: openssl rand -hex 32)'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.town.example'),
  MAIL_FROM: z
    .string()
    .regex(
      /^(?:[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
      'must be like Town Hall <hall@town.example>',
    ),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65535, 'must be a port number')
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  REPLY_ADDRESS: z
    .string()
    .regex(/^[^\s<>@+]+@[^\s<>@]+$/, 'must be a bare address with no +tag, such as replies@town.example')
    .optional(),
  IMAP_URL: address(/^imaps?$/, 'imaps://user:password@mail.town.example').optional(),
  PUSH_RELAY_URL: address(/^https?$/, 'http://localhost:8088').optional(),
  TRUSTED_PROXY_HOPS: z.coerce.number('must be a whole number').int().min(0).max(10).default(0),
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
