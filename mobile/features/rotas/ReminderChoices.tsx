import type { Rota, RotasKey } from '@belfry/core/rotas/api';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { Inline } from '@/components/Layout';
import { ReminderSwitch } from '@/components/ReminderSwitch';
import { useStrings } from '@/hooks/useStrings';
import { chooseForRounds, useRoundsChoices } from './roundsStore';
import { rotasStrings } from './strings';

export function ReminderChoices({
  feature,
  rotas,
  hour,
}: {
  feature: RotasKey;
  rotas: readonly Rota[];
  hour: number;
}): ReactNode {
  const t = useStrings(rotasStrings);
  const { remind, muted } = useRoundsChoices(feature);
  const toggle = (id: string): void =>
    chooseForRounds(feature, {
      muted: muted.includes(id) ? muted.filter((other) => other !== id) : [...muted, id],
    });
  return (
    <Card>
      <ReminderSwitch
        label={t('remind')}
        hint={t('remindAt', { hour })}
        value={remind}
        onChange={(wanted) => chooseForRounds(feature, { remind: wanted })}
      />
      {remind && (rotas.length > 1 || muted.length > 0) && (
        <Inline wrap role="group" aria-label={t('remindOf')}>
          {rotas.map(({ id, name }) => (
            <Chip key={id} label={name} checked={!muted.includes(id)} onPress={() => toggle(id)} />
          ))}
        </Inline>
      )}
    </Card>
  );
}
