import { requireAccess } from '@belfry/core/api/guards';
import { DONE } from '@belfry/core/api/shapes';
import { getNotMeLink, getResidentLink, openOnThisDevice, stopMail } from '@belfry/core/officials/linkApi';
import { route } from '../../http/route';
import { devicesOf, update } from '../conversations/store';
import { stopMailTo } from '../resident/address';
import { openLink, requireOpen } from './openLink';

const MOST_OTHER_DEVICES = 10;

export const residentLinkRoutes = [
  route(getResidentLink, async (call) => requireOpen(await openLink(call, 'open')).conversation),
  route(openOnThisDevice, async (call) => {
    const { db, deviceId } = call;
    const { conversation } = requireOpen(await openLink(call, 'open', 'lock'));
    requireAccess('device', null, deviceId !== null);
    if (!deviceId || devicesOf(conversation).includes(deviceId)) return conversation;
    const otherDevices = [...(conversation.otherDevices ?? []), deviceId].slice(-MOST_OTHER_DEVICES);
    return update(db, conversation, { otherDevices });
  }),

  route(getNotMeLink, async (call) => {
    const { conversation, state } = await openLink(call, 'not_me');
    return { ref: conversation.ref, stopped: state === 'revoked' };
  }),
  route(stopMail, async (call) => {
    const { conversation, state } = await openLink(call, 'not_me', 'lock');
    if (state !== 'revoked') await stopMailTo(call, conversation);
    return DONE;
  }),
];
