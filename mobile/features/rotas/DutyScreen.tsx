import { rotasManifestOf, type Rota, type RotasKey } from '@belfry/core/rotas/api';
import { dutiesAt } from '@belfry/core/rotas/duties';
import { dayIn } from '@belfry/core/time/periods';
import { Fragment, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Heading } from '@/components/Text';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useTownClock } from '@/hooks/useTownClock';
import { useLanguage } from '@/store/languageStore';
import { CurrentDuty, NextDuty } from './DutyCards';
import { useRotas } from './rotas.service';
import { rotasStrings } from './strings';

const DUTIES_SHOWN = 14;

function Duties({ feature, rotas }: { feature: RotasKey; rotas: readonly Rota[] }): ReactNode {
  const t = useStrings(rotasStrings);
  const language = useLanguage();
  const clock = useTownClock();
  const { icon } = useFeature(feature);
  const { texts } = rotasManifestOf(feature);
  const { current, next } = dutiesAt(rotas, clock.now);
  if (current.length + next.length === 0)
    return <EmptyState icon={icon} title={texts.empty[language]} hint={t('emptyHint')} />;
  const days = [...new Set(next.slice(0, DUTIES_SHOWN).map(({ start }) => dayIn(start)))];
  return (
    <>
      {current.length === 0 && <Banner tone="neutral" text={t('nobody')} />}
      {current.map((duty) => (
        <CurrentDuty key={duty.rota.id} duty={duty} icon={icon} clock={clock} />
      ))}
      {days.length > 0 && <Heading>{texts.next[language]}</Heading>}
      {days.map((day) => (
        <Fragment key={day}>
          <Heading level={3} variant="label" colour="muted">
            {clock.dayName(day)}
          </Heading>
          {next
            .filter(({ start }) => dayIn(start) === day)
            .map((duty) => (
              <NextDuty key={duty.rota.id} duty={duty} />
            ))}
        </Fragment>
      ))}
    </>
  );
}

export function DutyScreen({ feature }: { feature: RotasKey }): ReactNode {
  const { label } = useFeature(feature);
  return (
    <Screen title={label}>
      <QueryView query={useRotas(feature)}>{(rotas) => <Duties feature={feature} rotas={rotas} />}</QueryView>
    </Screen>
  );
}
