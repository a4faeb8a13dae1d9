import { DONE } from '@belfry/core/api/shapes';
import { endAllSessions, endSession, getMe, requestCode, verifyCode } from '@belfry/core/auth/api';
import { wrongCode } from '@belfry/core/auth/refusals';
import { DAY, HOUR, MINUTE } from '@belfry/core/time/days';
import { bearerTokenOf } from '../http/caller';
import type { Limit } from '../http/limits';
import { route } from '../http/route';
import { recurringJob } from '../jobs/job';
import type { ServerModule } from '../module';
import { deleteExpiredCodes, mailCode, queueCode, spendCode } from './codes';
import { deleteExpiredSessions, deleteSession, deleteSessionsOf, openSession } from './sessions';
import { ensureUser } from './users';

const codesPerAddress: Limit = { name: 'codes', most: 5, per: 15 * MINUTE };
const dailyCodesPerAddress: Limit = { name: 'daily-codes', most: 20, per: DAY };
const codesPerNetwork: Limit = { name: 'network-codes', most: 300, per: HOUR };

export const authModule: ServerModule = {
  routes: [
    route(
      requestCode,
      async (call) => {
        await queueCode(call, call.body.email, call.language);
        return DONE;
      },
      {
        limits: ({ body, network }) => [
          [codesPerAddress, body.email],
          [dailyCodesPerAddress, body.email],
          [codesPerNetwork, network()],
        ],
      },
    ),
    route(
      verifyCode,
      async (call) => {
        if (!(await spendCode(call, call.body.email, call.body.code))) throw wrongCode();
        const user = await ensureUser(call.db, call.body.email);
        return { token: await openSession(call, user.id), role: user.role, user };
      },
      // A refusal must not roll back the count of tries.
      { transaction: false },
    ),
    route(getMe, ({ user }) => user),
    route(endSession, async ({ db, request }) => {
      await deleteSession(db, bearerTokenOf(request.headers.get('authorization')) ?? '');
      return DONE;
    }),
    route(endAllSessions, async ({ db, user }) => {
      await deleteSessionsOf(db, user.id);
      return DONE;
    }),
  ],
  jobs: [
    mailCode,
    recurringJob('forget-expired-sign-ins', '17 * * * *', async (context) => {
      await deleteExpiredCodes(context);
      await deleteExpiredSessions(context);
    }),
  ],
};
