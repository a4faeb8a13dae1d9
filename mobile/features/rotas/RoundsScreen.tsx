import { rotasManifestOf, type RotasKey, type Zone } from '@belfry/core/rotas/api';
import { namesIn, nextRound, soonestFirst } from '@belfry/core/rotas/rounds';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useTownClock } from '@/hooks/useTownClock';
import { useLanguage } from '@/store/languageStore';
import { ReminderChoices } from './ReminderChoices';
import { useMyRounds, type MyRounds } from './rotas.service';
import { RoundCard } from './RoundCard';
import { chooseForRounds } from './roundsStore';
import { rotasStrings } from './strings';
import { ZonePicker } from './ZonePicker';

function RoundsList({ feature, mine }: { feature: RotasKey; mine: MyRounds }): ReactNode {
  const t = useStrings(rotasStrings);
  const language = useLanguage();
  const clock = useTownClock();
  const { icon } = useFeature(feature);
  const { texts } = rotasManifestOf(feature);
  const rotas = soonestFirst(mine.rotas ?? [], clock.today);
  const round = nextRound(rotas, clock.now, mine.eveningHour);
  return (
    <QueryList
      query={mine.query}
      items={rotas}
      header={
        round && (
          <>
            <HeroCard
              icon={icon}
              label={texts.next[language]}
              title={clock.dayName(round.day)}
              text={namesIn(round)}
            />
            <ReminderChoices feature={feature} rotas={rotas} hour={mine.eveningHour} />
          </>
        )
      }
      empty={{ icon, title: texts.empty[language], hint: t('emptyHint') }}
      sectionOf={() => t('nextDates')}
      renderItem={(rota) => <RoundCard rota={rota} icon={icon} today={clock.today} />}
    />
  );
}

export function RoundsScreen({ feature }: { feature: RotasKey }): ReactNode {
  const t = useStrings(rotasStrings);
  const { label } = useFeature(feature);
  const mine = useMyRounds(feature);
  const [changing, setChanging] = useState(false);
  const choosing = mine.mustChoose || changing;
  const chosen = choosing ? undefined : mine.zone;
  const hasOtherZones = mine.zones.data?.some((zone) => zone !== chosen);

  function choose({ id }: Zone): void {
    chooseForRounds(feature, { zoneId: id });
    setChanging(false);
  }

  return (
    <Screen
      title={label}
      subtitle={chosen?.name}
      scroll={false}
      actions={
        chosen &&
        hasOtherZones && (
          <Button
            kind="secondary"
            icon="location-outline"
            label={t('change')}
            aria-label={t('changeZone')}
            onPress={() => setChanging(true)}
          />
        )
      }
    >
      {choosing ? <ZonePicker mine={mine} onChoose={choose} /> : <RoundsList feature={feature} mine={mine} />}
    </Screen>
  );
}
