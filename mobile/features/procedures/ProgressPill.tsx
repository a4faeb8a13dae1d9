import type { Procedure } from '@belfry/core/procedures/api';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { useStrings } from '@/hooks/useStrings';
import { proceduresStrings } from './strings';
import { useChecklist } from './ticksStore';

/** "2 of 5", once the resident has ticked something. */
export function ProgressPill({ procedure }: { procedure: Procedure }): ReactNode {
  const t = useStrings(proceduresStrings);
  const items = useChecklist(procedure);
  const done = items.filter((item) => item.ticked).length;
  if (done === 0) return null;
  return (
    <Pill
      tone={done === items.length ? 'good' : 'action'}
      label={t('progress', { done, all: items.length })}
    />
  );
}
