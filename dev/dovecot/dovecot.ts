import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { ImapFlow } from 'imapflow';
import { vi } from 'vitest';
import { freePort } from '../testing/serverProcess';

const LOGIN = { user: 'replies@town.example', pass: 'p@ss/word' };

/** Debian's Dovecot, on a loopback port and in a folder of its own. */
export interface Dovecot {
  imapUrl: string;
  /** Acts as someone who has the mailbox open. */
  inInbox<Result>(work: (client: ImapFlow) => Promise<Result>): Promise<Result>;
  restart(): Promise<void>;
  remove(): Promise<void>;
}

function configuration(folder: string, port: number): string {
  const { uid, gid, username } = userInfo();
  // Dovecot will not read mail as root, and only root can become the package's users.
  const ownUsers = `default_internal_user = ${username}
    default_login_user = ${username}
    default_internal_group = ${execFileSync('id', ['-gn'])}`;
  return `
    base_dir = ${folder}/run
    state_dir = ${folder}/state
    log_path = ${folder}/log
    protocols = imap
    listen = 127.0.0.1
    ssl = no
    disable_plaintext_auth = no
    mail_location = maildir:~/Maildir
    ${uid === 0 ? '' : ownUsers}
    passdb {
      driver = static
      args = password=${LOGIN.pass}
    }
    userdb {
      driver = static
      args = uid=${uid || 'nobody'} gid=${gid || 'nogroup'} home=${folder}/home
    }
    service anvil {
      chroot =
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
    }
`;
}

export async function startDovecot(): Promise<Dovecot> {
  const [folder, port] = await Promise.all([
    mkdtemp(join(tmpdir(), 'belfry-dovecot-')),
    freePort().then(Number),
  ]);
  const configPath = join(folder, 'dovecot.conf');
  await writeFile(configPath, configuration(folder, port));
  await mkdir(join(folder, 'home'));
  await Promise.all([chmod(folder, 0o755), chmod(join(folder, 'home'), 0o777)]);
  let master: ChildProcess;

  const inInbox: Dovecot['inInbox'] = async (work) => {
    const client = new ImapFlow({ host: '127.0.0.1', port, secure: false, auth: LOGIN, logger: false });
    await client.connect();
    await client.mailboxOpen('INBOX');
    return work(client).finally(() => client.logout());
  };

  async function start(): Promise<void> {
    master = spawn('/usr/sbin/dovecot', ['-F', '-c', configPath], { stdio: 'inherit', detached: true });
    await once(master, 'spawn');
    await vi.waitFor(() => inInbox((client) => client.noop()), { timeout: 15_000 });
  }

  /** The whole process group, because open sessions would outlive their master. */
  async function stop(): Promise<void> {
    process.kill(-Number(master.pid), 'SIGTERM');
    await once(master, 'exit');
  }

  await start();
  return {
    imapUrl: `imap://${encodeURIComponent(LOGIN.user)}:${encodeURIComponent(LOGIN.pass)}@127.0.0.1:${port}`,
    inInbox,
    restart: () => stop().then(start),
    remove: () => stop().then(() => rm(folder, { recursive: true, maxRetries: 5 })),
  };
}
