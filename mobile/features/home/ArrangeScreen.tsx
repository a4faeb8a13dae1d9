import { arrangeTiles, resetLayout, SETTINGS_TILE, showTile } from '@belfry/core/home/layout';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DragList } from '@/components/DragList';
import { homeStrings } from '@/components/home/strings';
import { useTiles } from '@/components/home/useTiles';
import { Screen } from '@/components/Screen';
import { Switch } from '@/components/Switch';
import { changeLayout, useHomeLayout } from '@/hooks/useHomeLayout';
import { useStrings } from '@/hooks/useStrings';
import { confirm } from '@/store/confirmStore';
import { homeScreenStrings } from './strings';

export function ArrangeScreen(): ReactNode {
  const t = useStrings(homeScreenStrings);
  const home = useStrings(homeStrings);
  const tiles = useTiles(useHomeLayout());

  async function reset(): Promise<void> {
    if (await confirm({ title: t('resetTitle'), body: t('resetBody'), action: t('reset') }))
      changeLayout(resetLayout);
  }

  return (
    <Screen
      title={home('arrangeHome')}
      scroll={false}
      actions={<Button kind="plain" label={t('reset')} onPress={reset} />}
    >
      <DragList
        hint={t('arrangeHint')}
        items={tiles.map(({ key, label, icon, hidden }) => ({
          key,
          title: label,
          icon,
          dimmed: hidden,
          trailing: (
            <Switch
              bare
              label={t('show', { name: label })}
              value={!hidden}
              disabled={key === SETTINGS_TILE}
              onChange={(shown) => changeLayout((layout) => showTile(layout, key, shown))}
            />
          ),
        }))}
        onReorder={(keys) => changeLayout((layout) => arrangeTiles(layout, keys, new Date()))}
      />
    </Screen>
  );
}
