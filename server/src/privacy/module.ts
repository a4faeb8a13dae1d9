import { DONE } from '@belfry/core/api/shapes';
import type { User } from '@belfry/core/auth/api';
import { deleteMyAccount, eraseMyData } from '@belfry/core/privacy/api';
import { HOUR } from '@belfry/core/time/days';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Limit } from '../http/limits';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { revokeStaff } from '../team/queries';

const erasuresPerDevice: Limit = { name: 'erasures', most: 10, per: HOUR };
const erasuresPerNetwork: Limit = { name: 'network-erasures', most: 300, per: HOUR };

/** Features go before the base, which then clears what they let go of: files, notifications, replays. */
const featuresFirst = ({ modules }: Context): ServerModule[] => [...modules].reverse();

async function deleteUser(db: Db, { id, email }: User): Promise<void> {
  await db.run(`delete from sign_in_codes where email = $1`, [email]);
  await db.run(`delete from users where id = $1`, [id]);
}

export const privacyModule: ServerModule = {
  routes: [
    route(
      eraseMyData,
      async (call) => {
        for (const module of featuresFirst(call)) await module.eraseDevice?.(call, call.deviceId);
        return DONE;
      },
      {
        limits: ({ deviceId, network }) => [
          [erasuresPerDevice, deviceId],
          [erasuresPerNetwork, network()],
        ],
      },
    ),
    route(deleteMyAccount, async (call) => {
      if (call.user.role === 'staff') await revokeStaff(call.db, call.user.id);
      for (const module of featuresFirst(call)) await module.eraseUser?.(call, call.user);
      await deleteUser(call.db, call.user);
      return DONE;
    }),
  ],
};
