import type { Entry } from '@belfry/core/officials/conversation';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useStrings } from '@/hooks/useStrings';
import { Bubble } from '../thread/Bubble';
import { messageStrings } from './strings';

const LATEST_SHOWN = 4;

/** A long conversation opens on its latest messages, so that a new answer is not screens away. */
export function Entries({ entries }: { entries: readonly Entry[] }): ReactNode {
  const t = useStrings(messageStrings);
  const [folded, setFolded] = useState(Math.max(0, entries.length - LATEST_SHOWN));
  return (
    <>
      {folded > 0 && (
        <Button kind="plain" label={t('earlier', { count: folded })} onPress={() => setFolded(0)} />
      )}
      {entries.slice(folded).map((entry) => (
        <Bubble key={entry.id} entry={entry} reader="resident" />
      ))}
    </>
  );
}
