import { stateAt, type FeatureState } from '@belfry/core/config/availability';
import { settingIn, type FeatureSetting } from '@belfry/core/config/featureSetting';
import { turnsAhead } from '@belfry/core/config/schedule';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useEditor } from '../draft/editor';
import { catalogueStrings } from './strings';

const tones: Record<FeatureState, Tone> = {
  off: 'neutral',
  preview: 'neutral',
  on: 'good',
  paused: 'warning',
};

/** A feature's state in a few words: "On", "Starts 1 Jun", "Off after publishing". */
export function useStatus(): (setting: FeatureSetting) => { label: string; tone: Tone } {
  const t = useStrings(catalogueStrings);
  const formats = useFormats();
  const { published, differences, now } = useEditor();

  function labelOf({ schedule }: FeatureSetting, state: FeatureState): string {
    const next = turnsAhead(schedule, now).find((turn) => turn.state !== state);
    if (!next) return t(state);
    const date = formats.date(next.at, 'short');
    if (next.state === 'paused') return t('pauses', { date });
    return next.state === 'on' && state !== 'paused'
      ? t('starts', { date })
      : t('until', { state: t(state), date });
  }

  return (setting) => {
    const state = stateAt(setting.schedule, now);
    const label = labelOf(setting, state);
    if (!settingIn(differences, setting.key)) return { label, tone: tones[state] };
    const live = settingIn(published.features, setting.key);
    const sameState = live && stateAt(live.schedule, now) === state;
    return {
      label: sameState ? t('drafted', { state: label }) : t('afterPublishing', { state: t(state) }),
      tone: 'action',
    };
  };
}
