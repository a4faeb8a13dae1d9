import { blockByLink, handOverByLink } from '@belfry/core/officials/linkApi';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Heading } from '@/components/Text';
import { useApiAction } from '@/hooks/useApi';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useStrings } from '@/hooks/useStrings';
import { showDone } from '@/services/toast';
import { confirm } from '@/store/confirmStore';
import { OfficialChooser } from '../thread/OfficialChooser';
import { threadStrings } from '../thread/strings';
import type { LinkProps } from './LinkAnswerForm';
import { answerStrings } from './strings';

/** What an official can do with a message other than answer it. */
export function NotForYou({ token, conversation: { handling, withTeam, colleagues } }: LinkProps): ReactNode {
  const t = useStrings(answerStrings);
  const thread = useStrings(threadStrings);
  const [choosing, setChoosing] = useState(false);
  const params = { token };
  const block = useConfirmedAction(
    blockByLink,
    { params },
    { title: t('blockTitle'), body: t('blockBody'), action: t('blockAction'), destructive: true },
  );
  const handover = useApiAction(handOverByLink, { onSuccess: ({ outcome }) => showDone(thread(outcome)) });
  const handTo = (officialId: string | null): void =>
    handover.mutate({ params, body: { officialId } }, { onSettled: () => setChoosing(false) });

  async function handToTeam(): Promise<void> {
    if (await confirm({ title: t('teamTitle'), body: t(`team_${handling}`), action: t('handOver') }))
      handTo(null);
  }

  return (
    <Card>
      <Heading>{t('notForYou')}</Heading>
      <Inline wrap>
        {!withTeam && (
          <Button kind="secondary" label={t('toTeam')} busy={handover.isPending} onPress={handToTeam} />
        )}
        {colleagues.length > 0 && (
          <Button kind="secondary" label={t('toColleague')} onPress={() => setChoosing(true)} />
        )}
        <Button kind="danger" label={t('block')} {...block} />
      </Inline>
      {choosing && (
        <Sheet title={t('toColleague')} onClose={() => setChoosing(false)}>
          <OfficialChooser
            officials={colleagues}
            explanation={t(`colleague_${handling}`)}
            action={t('handOver')}
            busy={handover.isPending}
            onChoose={handTo}
          />
        </Sheet>
      )}
    </Card>
  );
}
