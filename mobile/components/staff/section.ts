import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Localized } from '@belfry/core/i18n/language';
import { router } from 'expo-router';
import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { useIsWide } from '@/hooks/useWindow';
import type { IconName } from '../Icon';

/** One entry of the staff console, at /staff/<key>. */
export interface StaffSection {
  /** A feature's main editor has the feature's key. */
  key: string;
  group: 'handle' | 'publish' | 'setUp';
  /** Gives the entry its title and icon. It is listed unless that feature is off with no work waiting. */
  feature?: FeatureKey;
  title?: Localized;
  icon?: IconName;
  /** Of the count of waiting work that a `handle` entry shows. */
  badgeTone?: Tone;
  /** Its list and its items. */
  Screen: ComponentType;
  /** Any other page, at /staff/<key>/<the page's key>. */
  pages?: readonly { key: string; Screen: ComponentType }[];
  /** Stays mounted around `Screen` and the pages. */
  Frame?: ComponentType<{ children: ReactNode }>;
}

export interface OpenSection extends Pick<StaffSection, 'key' | 'feature'> {
  title: string;
  icon: IconName;
  /** What follows /staff/<key> in the address. */
  path: readonly string[];
}

export const SectionContext = createContext<OpenSection>({
  key: '',
  title: '',
  icon: 'apps-outline',
  path: [],
});

interface SectionNavigation {
  /** Goes to /staff/<key>/<…path>: beside the list at a desk, on top of it on a phone. */
  open(...path: string[]): void;
  /** Returns to /staff/<key>/<…path>. */
  close(...path: string[]): void;
}

export function useSection(): OpenSection & SectionNavigation {
  const section = useContext(SectionContext);
  const wide = useIsWide();
  const go = (onPhone: (href: string) => void, path: string[]): void =>
    wide
      ? router.setParams({ path: [section.key, ...path] })
      : onPhone(['/staff', section.key, ...path].join('/'));
  const goBack = (href: string): void => (router.canGoBack() ? router.back() : router.replace(href));
  return { ...section, open: (...path) => go(router.push, path), close: (...path) => go(goBack, path) };
}
