import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import { isUsable } from '@belfry/core/config/availability';
import { reminderChanges, soonestReminders, type Reminder } from '@belfry/core/notifications/reminders';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFeatures } from '@/hooks/useConfig';
import { currentAvailability } from '@/store/configStore';
import { savedStore } from '@/store/savedStore';
import { services } from '../services';
import { notifier } from './notifier';
import { useNotifyPermission } from './permission';

/** Saved, so that a start without the network cancels nothing. */
const useWanted = savedStore<{ wanted: Record<string, readonly Reminder[]> }>('reminders', { wanted: {} });

/**
 * Hands in every reminder that a feature wants; whatever it wanted before and leaves out is cancelled.
 * Undefined means "not known yet", and keeps the last list. Call it from the feature's `Background`.
 */
export function useReminders(feature: FeatureKey, reminders: readonly Reminder[] | undefined): void {
  useEffect(() => {
    if (!reminders) return;
    const known = useWanted.getState().wanted;
    const wanted = replaceEqualDeep(known, { ...known, [feature]: reminders });
    if (wanted !== known) useWanted.setState({ wanted });
  }, [feature, reminders]);
}

async function reschedule(): Promise<void> {
  const held = await notifier.scheduled();
  const now = new Date();
  const next = soonestReminders(useWanted.getState().wanted, now, (feature, at) =>
    isUsable(currentAvailability(feature, at)),
  );
  const { cancel, schedule } = reminderChanges(held, next, now);
  for (const { id } of cancel) await notifier.cancel(id);
  for (const reminder of schedule) await notifier.schedule(reminder);
}

let rescheduling = Promise.resolve();

/** Keeps the device's reminders in step with what features want, and tops them up each minute that the app is open. */
export function useReminderSchedule(): void {
  const { wanted } = useWanted();
  const features = useFeatures();
  const permission = useNotifyPermission();
  // iOS refuses to schedule what it may not show.
  const allowed = notifier.inPage || permission === 'granted';
  useEffect(() => {
    if (allowed) rescheduling = rescheduling.then(reschedule).catch(services().reportCrash);
  }, [wanted, features, allowed]);
}
