import { isUsable } from '@belfry/core/config/availability';
import { MOST_REMINDERS } from '@belfry/core/notifications/reminders';
import { roundsKeys, type RotasKey } from '@belfry/core/rotas/api';
import { eveOf, namesIn, roundsFrom } from '@belfry/core/rotas/rounds';
import { useMemo, type ReactNode } from 'react';
import { useFeature, useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { useReminders } from '@/services/notifications/reminders';
import { extensionStrings } from './extensionStrings';
import { useMyRounds } from './rotas.service';
import { useRoundsChoices } from './roundsStore';

function RemindersOf({ feature }: { feature: RotasKey }): ReactNode {
  const t = useStrings(extensionStrings);
  const { timeZone } = useTown();
  const today = useToday();
  const { label, availability } = useFeature(feature);
  const { remind, muted } = useRoundsChoices(feature);
  const { rotas, mustChoose, eveningHour } = useMyRounds(feature, remind && isUsable(availability));

  const reminders = useMemo(() => {
    if (!remind || mustChoose) return [];
    const wanted = rotas?.filter(({ id }) => !muted.includes(id));
    return (
      wanted &&
      roundsFrom(wanted, today, MOST_REMINDERS).map((round) => ({
        id: round.day,
        at: eveOf(round.day, eveningHour, timeZone).getTime(),
        title: label,
        body: t('tomorrow', { names: namesIn(round) }),
        link: `/${feature}`,
      }))
    );
  }, [remind, mustChoose, rotas, muted, today, eveningHour, timeZone, label, t, feature]);

  useReminders(feature, reminders);
  return null;
}

/** One reminder the evening before each round, however many bins go out. */
export function RoundReminders(): ReactNode {
  return roundsKeys.map((feature) => <RemindersOf key={feature} feature={feature} />);
}
