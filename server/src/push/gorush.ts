import { ANDROID_CHANNEL } from '@belfry/core/notifications/api';
import { z } from 'zod';
import type { Settings } from '../settings';
import { PushFailed, type Push, type PushOutcome, type PushRelay } from './relay';

/** With `sync: true`, gorush answers only once Apple and Google have. */
const TIMEOUT = 30_000;
/** Google refuses to keep a message for more than four weeks. */
const MOST_SECONDS = 28 * 86_400;
/** How Apple and Google say that a token will never work again. */
const DEAD =
  /unregistered|not.?registered|BadDeviceToken|ExpiredToken|InvalidRegistration|entity was not found|not a valid FCM/i;

const answerShape = z.object({
  success: z.literal('ok'),
  logs: z.array(z.object({ type: z.string(), token: z.string(), error: z.string().default('') })).nullish(),
});

/** A phone shows one notification per collapse id or tag, so a batch repeated after a lost answer doubles nothing. */
function toNotification({ platform, tokens, note, expiresAt }: Push, bundleId: string | undefined): object {
  const { id, title, body, link } = note;
  const common = { tokens, title, message: body, priority: 'high', sound: 'default', data: { id, link } };
  const expiration = Math.floor(expiresAt.getTime() / 1000);
  if (platform === 'ios')
    return { ...common, platform: 1, topic: bundleId, push_type: 'alert', collapse_id: id, expiration };
  const seconds = Math.min(Math.max(expiration - Math.floor(Date.now() / 1000), 0), MOST_SECONDS);
  const android = { ttl: `${seconds}s`, notification: { tag: id, channel_id: ANDROID_CHANNEL } };
  return { ...common, platform: 2, android };
}

/** Unless its `log.hide_token` is false, gorush stars out both ends of the tokens that it reports. */
const starred = (token: string): string => token.replace(/^.{10}(.+).{10}$/, '**********$1**********');

function outcomeOf(tokens: readonly string[], { logs }: z.infer<typeof answerShape>): PushOutcome {
  const errors = new Map(
    logs?.filter(({ type }) => type === 'failed-push').map(({ token, error }) => [token, error]),
  );
  const failures = tokens.flatMap((token) => {
    const error = errors.get(token) ?? errors.get(starred(token));
    return error === undefined ? [] : { token, error, dead: DEAD.test(error) };
  });
  const missed = failures.find(({ dead }) => !dead);
  const problem = missed?.error.replaceAll(missed.token, '…').slice(0, 200);
  if (problem && failures.length === tokens.length) throw new PushFailed(problem);
  return { deadTokens: failures.filter(({ dead }) => dead).map(({ token }) => token), problem };
}

async function post(relayUrl: string, notifications: readonly object[]): Promise<unknown> {
  const response = await fetch(`${relayUrl.replace(/(\/api\/push)?\/*$/, '')}/api/push`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(TIMEOUT),
  }).catch((error: Error & { cause?: { code?: string } }) => {
    throw new PushFailed(error.cause?.code ?? error.name);
  });
  const answer: unknown = await response.json().catch(() => undefined);
  if (!response.ok) throw new PushFailed(`HTTP ${response.status}`);
  return answer;
}

/** The town's own gorush (github.com/appleboy/gorush), or null when the settings name none. */
export function createGorushRelay({ PUSH_RELAY_URL: url, IOS_APP_ID: appId }: Settings): PushRelay | null {
  if (!url) return null;
  const bundleId = appId?.replace(/^\w+\./, '');
  return {
    async send(pushes) {
      const notifications = pushes.map((push) => toNotification(push, bundleId));
      const answer = answerShape.safeParse(await post(url, notifications)).data;
      if (!answer) throw new PushFailed('Not an answer from gorush');
      return outcomeOf(
        pushes.flatMap(({ tokens }) => tokens),
        answer,
      );
    },
  };
}
