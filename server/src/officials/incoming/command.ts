import { buffer } from 'node:stream/consumers';
import { MEGABYTE } from '@belfry/core/files/api';
import type { AdminCommand } from '../../admin/command';
import { openContext } from '../../context';
import { OperatorError } from '../../settings';
import { MAIL_MAX_BYTES, receiveMail } from './receive';

export const receiveMailCommand: AdminCommand = {
  name: 'receive-mail',
  usage: '< MAIL',
  async run(runtime, args) {
    const raw = args.length > 0 || process.stdin.isTTY ? undefined : await buffer(process.stdin);
    if (!raw?.length) throw new OperatorError('receive-mail takes one raw mail on standard input.');
    if (raw.length > MAIL_MAX_BYTES)
      throw new OperatorError(`This mail is too large. The limit is ${MAIL_MAX_BYTES / MEGABYTE} MB.`);
    return receiveMail(await openContext(runtime), raw);
  },
};
