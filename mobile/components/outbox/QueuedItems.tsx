import { isUsable } from '@belfry/core/config/availability';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useFeature, useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useUnderWay } from '@/services/outbox/deliver';
import { retryItem } from '@/services/outbox/flush';
import { removeItem, type QueuedItem } from '@/services/outbox/outboxStore';
import { outboxStrings } from '@/services/outbox/strings';
import { confirm } from '@/store/confirmStore';
import { readDraft, writeDraft } from '@/store/draftStore';
import { Button } from '../Button';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { Inline } from '../Layout';
import { Pill } from '../Pill';
import { Text } from '../Text';

function QueuedCard({ item }: { item: QueuedItem }): ReactNode {
  const t = useStrings(outboxStrings);
  const common = useStrings(commonStrings);
  const formats = useFormats();
  const { availability } = useFeature(item.feature);
  const sending = useUnderWay((underWay) => underWay[item.id]);
  const refused = item.state === 'refused';
  // One that waits may have arrived already, its answer lost, and a changed copy would be a second one.
  const editable = refused && isUsable(availability);

  function explanation(): string | undefined {
    if (refused) return item.reason;
    if (availability === 'paused') return t('waitingPaused');
    return item.reason ? t('waitingPutOff', { reason: item.reason }) : t('waitingHint');
  }

  async function edit(): Promise<void> {
    const draft = { key: item.form.draftKey, saved: true };
    const question = { title: t('replaceDraftTitle'), action: t('replaceDraft'), destructive: true };
    if (readDraft(draft) && !(await confirm(question))) return;
    writeDraft(draft, item.form.values);
    removeItem(item.id);
    router.push(item.form.href);
  }

  async function discard(): Promise<void> {
    const question = { title: t('discardTitle'), body: t('discardBody'), action: common('discard') };
    if (await confirm({ ...question, destructive: true })) removeItem(item.id);
  }

  return (
    <Card role="group" aria-label={item.title}>
      <Inline wrap spread>
        <Pill tone={refused ? 'bad' : 'warning'} label={t(sending ? 'sending' : item.state)} />
        <Text variant="caption" colour="muted">
          {formats.dateTime(item.createdAt)}
        </Text>
      </Inline>
      <Text variant="strong" numberOfLines={3}>
        {item.title}
      </Text>
      <Fact icon="attach-outline" text={item.upload?.files.map((file) => file.name).join(', ')} />
      {!sending && (
        <>
          <Text variant="small" colour={refused ? 'bad' : 'muted'}>
            {explanation()}
          </Text>
          <Inline wrap>
            <Button kind="secondary" label={common('retry')} onPress={() => retryItem(item)} />
            {editable && <Button kind="secondary" label={common('edit')} onPress={edit} />}
            <Button kind="danger" label={common('discard')} onPress={discard} />
          </Inline>
        </>
      )}
    </Card>
  );
}

/** What has not reached the town hall yet, from `useQueued`. */
export function QueuedItems({ items }: { items: readonly QueuedItem[] }): ReactNode {
  return items.map((item) => <QueuedCard key={item.id} item={item} />);
}
