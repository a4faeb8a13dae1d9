import { getWorkload } from '@belfry/core/config/staffApi';
import type { IconName } from '@/components/Icon';
import type { StaffSection } from '@/components/staff/section';
import { useApi } from '@/hooks/useApi';
import { useFeatures } from '@/hooks/useConfig';
import { staffSections } from '@/registry/staffSections';
import { useLanguage } from '@/store/languageStore';

export interface MenuEntry extends Omit<StaffSection, 'title'> {
  title: string;
  icon: IconName;
  waiting: number;
  listed: boolean;
}

/** Every section under the town's name for it. One that is not listed still opens from the catalogue. */
export function useMenu(openKey: string | undefined): MenuEntry[] {
  const language = useLanguage();
  const features = useFeatures();
  const workload = useApi(getWorkload, {}, { refetchInterval: 30_000 }).data?.waiting;
  return staffSections.map((section) => {
    const feature = features.find(({ key }) => key === section.feature);
    const waiting = (feature && section.group === 'handle' && workload?.[feature.key]) || 0;
    return {
      ...section,
      title: section.title?.[language] ?? feature?.label ?? '',
      icon: section.icon ?? feature?.icon ?? 'apps-outline',
      waiting,
      listed: feature?.availability !== 'off' || waiting > 0 || section.key === openKey,
    };
  });
}

/** The listed entries by group, without the groups that have none. */
export const grouped = (
  menu: readonly MenuEntry[],
): { group: StaffSection['group']; entries: MenuEntry[] }[] =>
  (['handle', 'publish', 'setUp'] as const)
    .map((group) => ({ group, entries: menu.filter((entry) => entry.listed && entry.group === group) }))
    .filter(({ entries }) => entries.length > 0);
