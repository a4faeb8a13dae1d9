import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** An error's kind and place. Its message is left out: PostgreSQL and mail servers quote people's data there. */
function withoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack ?? '';
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: stack.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
  };
}

export const createLogger = (destination?: DestinationStream): Logger =>
  pino({ serializers: { err: withoutMessage } }, destination);
