import { mergeLayout, NO_LAYOUT, type HomeLayout } from '@belfry/core/home/layout';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { currentAvailability, useConfigStore } from '@/store/configStore';
import { savedStore } from '@/store/savedStore';
import { useFeatures } from './useConfig';

const useLayoutStore = savedStore<HomeLayout>('homeLayout', NO_LAYOUT);

/** Changes this device's layout, and saves it at once. */
export function changeLayout(change: (layout: HomeLayout) => HomeLayout): void {
  const features = useConfigStore.getState().config?.features ?? [];
  const offered = features.map(({ key }) => ({ key, availability: currentAvailability(key) }));
  const stored = useLayoutStore.getState();
  const layout = replaceEqualDeep(stored, change(mergeLayout(stored, offered)));
  if (layout !== stored) useLayoutStore.setState(layout);
}

/** This device's layout, up to date with what the town offers. */
export function useHomeLayout(): HomeLayout {
  const features = useFeatures();
  const stored = useLayoutStore();
  const unsaved = stored === NO_LAYOUT;
  useEffect(() => changeLayout((merged) => merged), [features, unsaved]);
  return useMemo(() => mergeLayout(stored, features), [stored, features]);
}
