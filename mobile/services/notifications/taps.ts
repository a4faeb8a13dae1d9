import { router } from 'expo-router';
import { useEffect } from 'react';
import { useNoteInPage } from '@/store/noteStore';
import { refreshAll } from '../queryClient';
import { notifier } from './notifier';
import type { Tap } from './types';

/** Two reports of one notification within this time are one tap. */
const SAME_TAP = 5000;

let latest = { id: '', at: 0 };

export function openNotification({ id, link }: Tap): void {
  useNoteInPage.setState({ note: null });
  if (id === latest.id && Date.now() - latest.at < SAME_TAP) return;
  latest = { id, at: Date.now() };
  router.navigate(link);
  void refreshAll();
}

/** Opens the screen of a tapped notification. It runs beside the navigator, so a tap that started the app waits for it. */
export function useNotificationTaps(): void {
  useEffect(() => notifier.onTap(openNotification), []);
}
