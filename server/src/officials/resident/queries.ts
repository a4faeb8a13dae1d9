import { found } from '@belfry/core/api/refusal';
import type { Page, PageQuery } from '@belfry/core/api/shapes';
import { getMyAttachment, type MyConversation, type MyMessage } from '@belfry/core/officials/api';
import type { Db } from '../../db/database';
import { NEWEST_FIRST, selectPage } from '../../db/pages';
import { findHandover } from '../conversations/consent';
import { FIRST_BODY, selectEntries, withFileUrls } from '../conversations/entries';
import { isEnded } from '../conversations/guards';
import { devicesOf, findConversation, lockConversation, type Conversation } from '../conversations/store';

interface Asking {
  db: Db;
  deviceId: string;
  params: { id: string };
}

/** To any other device, the conversation does not exist. */
const ownedBy = (deviceId: string, conversation?: Conversation): Conversation =>
  found(conversation && devicesOf(conversation).includes(deviceId) ? conversation : undefined);

export const findOwn = async ({ db, deviceId, params }: Asking): Promise<Conversation> =>
  ownedBy(deviceId, await findConversation(db, params.id));

export const lockOwn = async ({ db, deviceId, params }: Asking): Promise<Conversation> =>
  ownedBy(deviceId, await lockConversation(db, params.id));

export const selectOwn = (db: Db, deviceId: string, query: PageQuery): Promise<Page<MyMessage>> =>
  selectPage(
    db,
    {
      sql: `select conversations.*, answered_at is not null as answered, ${FIRST_BODY} as body,
              name as official_name, role as official_role
            from conversations join officials on officials.id = official_id
            where conversations.id = any(array(
              select id from conversations where device_id = $1 or other_devices @> array[$1::uuid]
            ))`,
      values: [deviceId],
      ...NEWEST_FIRST,
    },
    query,
  );

export async function asSenderSees(db: Db, conversation: Conversation): Promise<MyConversation> {
  const { id } = conversation;
  const entries = withFileUrls(await selectEntries(db, id), getMyAttachment, { id });
  return {
    ...conversation,
    body: entries[0]?.body ?? '',
    entries,
    canFollowUp: !isEnded(conversation),
    handover: await findHandover(db, id),
  };
}
