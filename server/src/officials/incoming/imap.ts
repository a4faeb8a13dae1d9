import { setTimeout as sleep } from 'node:timers/promises';
import type { ImapFlow } from 'imapflow';
import { openContext, type Runtime } from '../../context';
import { tokensIn } from '../letters/tokens';
import { RECIPIENT_HEADERS } from './parse';
import { MAIL_MAX_BYTES, receiveMail } from './receive';

const LOOK_EVERY = 3000;
const LONGEST_PAUSE = 60_000;
const BY_UID = { uid: true };

async function clientFor(url: URL): Promise<ImapFlow> {
  const imapflow = await import('imapflow');
  const secure = url.protocol === 'imaps:';
  return new imapflow.ImapFlow({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 993 : 143),
    secure,
    auth: { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) },
    // Its log would hold people's mail.
    logger: false,
    disableAutoIdle: true,
    connectionTimeout: 15_000,
    socketTimeout: 60_000,
  });
}

async function takeMail(runtime: Runtime, client: ImapFlow, uid: number): Promise<void> {
  const mail = await client.fetchOne(String(uid), { source: true }, BY_UID);
  // Another server process has just taken it.
  if (!mail || !mail.source?.length) return;
  const outcome = await receiveMail(await openContext(runtime), mail.source);
  runtime.log.info({ outcome }, 'mail received');
  if (outcome !== 'ignored') await client.messageDelete(String(uid), BY_UID);
}

/** Takes our mail from those after `lastUid`, opened or not, and gives the last UID that it looked at. */
async function takeNewMail(runtime: Runtime, client: ImapFlow, lastUid: number): Promise<number> {
  await client.noop();
  if (!client.usable || !client.mailbox) throw new Error('The connection has closed.');
  if (client.mailbox.exists === 0) return lastUid;
  const listed = await client.fetchAll(
    `${lastUid + 1}:*`,
    { size: true, headers: RECIPIENT_HEADERS },
    BY_UID,
  );
  // "n:*" holds the last mail even when that is before n.
  const fresh = listed.filter(({ uid }) => uid > lastUid);
  for (const { uid, size = 0, headers } of fresh) {
    if (tokensIn(String(headers)).length === 0) continue;
    if (size > MAIL_MAX_BYTES) runtime.log.warn({ uid, size }, 'mail too large, left in the mailbox');
    else await takeMail(runtime, client, uid);
  }
  return fresh.at(-1)?.uid ?? lastUid;
}

/** Reads the mailbox at IMAP_URL for as long as the process lives, reconnecting as needed. */
export function startMailReader(runtime: Runtime): () => Promise<void> {
  const { IMAP_URL } = runtime.settings;
  const stopping = new AbortController();
  const { signal } = stopping;
  const pause = (duration: number): Promise<void> =>
    sleep(duration, undefined, { signal }).catch(() => undefined);
  let client: ImapFlow | undefined;
  let failures = 0;

  async function read(url: URL): Promise<void> {
    client = await clientFor(url);
    signal.throwIfAborted();
    // The next command fails too, and that is reported.
    client.on('error', () => undefined);
    await client.connect();
    await client.mailboxOpen(decodeURIComponent(url.pathname.slice(1)) || 'INBOX');
    for (let lastUid = 0; !signal.aborted; await pause(LOOK_EVERY)) {
      lastUid = await takeNewMail(runtime, client, lastUid);
      failures = 0;
    }
  }

  const reading = (async () => {
    while (IMAP_URL && !signal.aborted) {
      await read(new URL(IMAP_URL)).catch(
        (err: unknown) => signal.aborted || runtime.log.warn({ err }, 'the reply mailbox cannot be read'),
      );
      client?.close();
      await pause(Math.min(1000 * 2 ** failures++, LONGEST_PAUSE));
    }
  })();

  return () => {
    stopping.abort();
    client?.close();
    return reading;
  };
}
