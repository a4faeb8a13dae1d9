import type { HomeLayout } from '@belfry/core/home/layout';
import type { ReactNode } from 'react';
import { useStrings } from '@/hooks/useStrings';
import { extensions } from '@/registry/extensions';
import { Button } from '../Button';
import { Inline, Stack } from '../Layout';
import { Heading } from '../Text';
import { homeStrings } from './strings';
import { SummaryCards } from './SummaryCards';
import { TileGrid } from './TileGrid';
import { openArrange, useTiles } from './useTiles';

/** Home below its header, for residents and for the console's preview alike. */
export function HomeContent({ layout }: { layout: HomeLayout }): ReactNode {
  const t = useStrings(homeStrings);
  const tiles = useTiles(layout).filter((tile) => !tile.hidden);
  return (
    <Stack>
      {extensions.map(({ HomeBanner }, index) => HomeBanner && <HomeBanner key={index} />)}
      <Stack gap={4}>
        <SummaryCards tiles={tiles} />
        <Inline spread wrap gap={0}>
          <Heading>{t('yourServices')}</Heading>
          <Button kind="plain" label={t('arrange')} onPress={openArrange} />
        </Inline>
        <TileGrid tiles={tiles} />
      </Stack>
    </Stack>
  );
}
