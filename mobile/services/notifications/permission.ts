import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { Action } from '@/components/Banner';
import { savedStore } from '@/store/savedStore';
import { queryClient } from '../queryClient';
import { notifier } from './notifier';
import { notificationStrings } from './strings';
import type { NotifyPermission } from './types';

const queryKey = ['notification permission'];

/** Android would let the app ask again after a no. Once is enough. */
const useAsked = savedStore('notificationsAsked', { asked: false });

/** Undefined until the system has told. Read again when the app returns to the front, as from the system settings. */
export function useNotifyPermission(): NotifyPermission | undefined {
  const { data } = useQuery({ queryKey, queryFn: notifier.readPermission });
  const { asked } = useAsked();
  return data === 'unasked' && asked ? 'denied' : data;
}

/** Call it when the resident has just asked for something that notifies, never at start. */
export async function askToNotify(): Promise<void> {
  await notifier.askPermission();
  await queryClient.invalidateQueries({ queryKey });
  useAsked.setState({ asked: true });
}

/** The button that leads to notifications being allowed. No page can open a browser's settings. */
export function wayToAllow(permission: 'unasked' | 'denied'): Action | undefined {
  const t = notificationStrings();
  if (permission === 'unasked') return { label: t('allow'), onPress: () => void askToNotify() };
  return notifier.inPage ? undefined : { label: t('openSettings'), onPress: () => void openSettings() };
}
