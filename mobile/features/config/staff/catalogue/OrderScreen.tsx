import { stateAt } from '@belfry/core/config/availability';
import { isInUse } from '@belfry/core/config/schedule';
import type { ReactNode } from 'react';
import { DragList } from '@/components/DragList';
import { iconNamed } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { useEditor } from '../draft/editor';
import { catalogueStrings } from './strings';
import { useStatus } from './useStatus';

export function OrderScreen(): ReactNode {
  const t = useStrings(catalogueStrings);
  const language = useLanguage();
  const statusOf = useStatus();
  const { edited, now, edit } = useEditor();
  const items = edited.features.flatMap((setting) => {
    if (!isInUse(setting.schedule, now)) return [];
    const subtitle = stateAt(setting.schedule, now) === 'on' ? null : statusOf(setting).label;
    return { key: setting.key, title: setting.names[language], icon: iconNamed(setting.icon), subtitle };
  });
  return (
    <Screen title={t('order')} backInPane onBack={useSection().close} scroll={false}>
      <DragList hint={t('orderHint')} items={items} onReorder={(order) => edit({ order })} />
    </Screen>
  );
}
