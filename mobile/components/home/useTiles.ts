import type { Availability } from '@belfry/core/config/availability';
import { settingIn } from '@belfry/core/config/featureSetting';
import { SETTINGS_TILE, type HomeLayout } from '@belfry/core/home/layout';
import { router } from 'expo-router';
import { useMemo } from 'react';
import type { Tone } from '@/constants/theme';
import { useFeatures, type Feature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { followLink } from '@/services/links';
import { noteOpened } from '@/services/opens.service';
import { tabStrings } from '../BottomBar';
import { homeStrings } from './strings';

export interface Tile extends Feature {
  hidden: boolean;
  mark: { label: string; tone: Tone } | undefined;
}

const markTones = { paused: 'warning', preview: 'neutral', new: 'good' } as const;

function markOf(availability: Availability, unopened: boolean): keyof typeof markTones | undefined {
  if (availability === 'paused' || availability === 'preview') return availability;
  return unopened ? 'new' : undefined;
}

/** A layout's tiles in its order, the hidden ones included. */
export function useTiles({ featureKeys, hidden, unopened }: HomeLayout): Tile[] {
  const t = useStrings(homeStrings);
  const tab = useStrings(tabStrings);
  const features = useFeatures();
  return useMemo(() => {
    const settings: Feature = {
      key: SETTINGS_TILE,
      label: tab('settings'),
      icon: 'settings-outline',
      availability: 'on',
      setting: undefined,
    };
    return featureKeys
      .flatMap((key) => settingIn([...features, settings], key) ?? [])
      .map((feature) => {
        const mark = markOf(feature.availability, unopened.includes(feature.key));
        return {
          ...feature,
          hidden: hidden.includes(feature.key),
          mark: mark && { label: t(mark), tone: markTones[mark] },
        };
      });
  }, [featureKeys, hidden, unopened, features, t, tab]);
}

export function openTile({ key, setting }: Tile): void {
  if (!setting?.url) return router.navigate(`/${key}`);
  followLink(setting.url);
  noteOpened(key);
}

export const openArrange = (): void => router.navigate('/arrange');
