import { DAY, HOUR } from '@belfry/core/time/days';
import type { Counted } from '../../http/limits';

interface Sender {
  deviceId: string;
  network: () => string;
}

/** For whatever makes Belfry send mail. A network's share is a whole school's, on one Wi-Fi. */
export const writingLimits = ({ deviceId, network }: Sender, address?: string): Counted[] => [
  [{ name: 'messages-device', most: 20, per: HOUR }, deviceId],
  ...(address ? [[{ name: 'messages-address', most: 20, per: DAY }, address] as const] : []),
  [{ name: 'messages-network', most: 600, per: HOUR }, network()],
];

export const uploadLimits = (uploader: string, network: string): Counted[] => [
  [{ name: 'message-files-uploader', most: 40, per: HOUR }, uploader],
  [{ name: 'message-files-network', most: 600, per: HOUR }, network],
];
