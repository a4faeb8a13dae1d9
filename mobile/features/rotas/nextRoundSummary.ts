import { rotasManifestOf, type RotasKey } from '@belfry/core/rotas/api';
import { namesIn, nextRound } from '@belfry/core/rotas/rounds';
import { useStrings } from '@/hooks/useStrings';
import { useTownClock } from '@/hooks/useTownClock';
import type { Summary } from '@/registry/extension';
import { useLanguage } from '@/store/languageStore';
import { extensionStrings } from './extensionStrings';
import { useMyRounds } from './rotas.service';

export const nextRoundSummary = (feature: RotasKey) =>
  function useNextRoundSummary(): Summary | null {
    const t = useStrings(extensionStrings);
    const clock = useTownClock();
    const card = { label: rotasManifestOf(feature).texts.next[useLanguage()], href: `/${feature}` };
    const { rotas = [], mustChoose, eveningHour } = useMyRounds(feature);
    if (mustChoose) return { ...card, value: t('chooseZone') };
    const round = nextRound(rotas, clock.now, eveningHour);
    return round ? { ...card, value: clock.dayName(round.day), detail: namesIn(round) } : null;
  };
