import { excerpt } from '@belfry/core/text/clipped';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { currentAvailability, useConfigStore } from '@/store/configStore';
import { refreshAll } from '../queryClient';
import { showDone, showProblem } from '../toast';
import { deliver } from './deliver';
import { changeItem, queuedItems, sweepFiles, type QueuedItem } from './outboxStore';
import { outboxStrings } from './strings';

const CHECK_EVERY = 5000;
const TITLE_IN_TOAST = 60;

const isDue = ({ state, feature, putOff }: QueuedItem): boolean =>
  state === 'waiting' && currentAvailability(feature) !== 'paused' && (putOff?.until ?? 0) <= Date.now();

/** Its sender may be anywhere in the app by now, so a toast tells how it went. */
async function deliverAndTell(item: QueuedItem): Promise<void> {
  const outcome = await deliver(item.id);
  const t = outboxStrings();
  const title = excerpt(item.title, TITLE_IN_TOAST);
  if (outcome.is === 'refused') showProblem(t('refusedToast', { title, reason: outcome.error.message }));
  if (outcome.is === 'sent') {
    showDone(t('sentToast', { title }));
    void refreshAll();
  }
}

/** Tries what is due, oldest first. */
export async function flushOutbox(): Promise<void> {
  for (const { id } of queuedItems()) {
    const item = queuedItems().find((candidate) => candidate.id === id);
    if (item && isDue(item) && onlineManager.isOnline()) await deliverAndTell(item);
  }
}

export function retryItem(item: QueuedItem): Promise<void> {
  changeItem(item.id, { state: 'waiting', reason: undefined });
  return deliverAndTell(item);
}

/** Keeps the queue moving for as long as the app runs. Returns how to stop. */
export function runOutbox(): () => void {
  let flushing: Promise<void> | undefined;
  const flush = (): void => void (flushing ??= flushOutbox().finally(() => (flushing = undefined)));
  const timer = setInterval(flush, CHECK_EVERY);
  const stops = [
    onlineManager.subscribe(flush),
    focusManager.subscribe(flush),
    useConfigStore.subscribe(flush),
  ];
  void sweepFiles();
  flush();
  return () => {
    clearInterval(timer);
    for (const stop of stops) stop();
  };
}
