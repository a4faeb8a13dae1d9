import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Option } from '../Chips';
import { Segmented } from '../Segmented';
import { useSection } from './section';

/** Switches between a section's lists. Each is at /staff/<section>/<value>; the value '' is the section's own address. */
export function SectionTabs({ tabs }: { tabs: readonly Option<string>[] }): ReactNode {
  const { key, title, path } = useSection();
  return (
    <Segmented
      label={title}
      options={tabs}
      value={(tabs.find(({ value }) => value === path[0]) ?? tabs[0])?.value ?? ''}
      onChange={(tab) => router.setParams({ path: tab ? [key, tab] : [key] })}
    />
  );
}
