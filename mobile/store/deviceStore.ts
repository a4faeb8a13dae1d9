import { secretStorage } from '@/services/secretStorage';
import { newUuid } from '@/services/uuid';
import { savedStore } from './savedStore';

const useDeviceStore = savedStore<{ secret: string | null }>(
  'device',
  { secret: null },
  { storage: secretStorage },
);

/** The id that opens this device's reports and messages. It goes in one header and nowhere else. */
export function deviceSecret(): string {
  const known = useDeviceStore.getState().secret;
  if (known) return known;
  const secret = newUuid();
  useDeviceStore.setState({ secret });
  return secret;
}
