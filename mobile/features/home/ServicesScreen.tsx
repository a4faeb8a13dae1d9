import { browse, summaryOf } from '@belfry/core/catalogue/browse';
import { useState, type ReactNode } from 'react';
import { tabStrings } from '@/components/BottomBar';
import { EmptyState } from '@/components/EmptyState';
import { openTile, useTiles } from '@/components/home/useTiles';
import { SearchBox } from '@/components/Input';
import { Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Heading } from '@/components/Text';
import { commonStrings } from '@/constants/strings';
import { useHomeLayout } from '@/hooks/useHomeLayout';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { homeScreenStrings } from './strings';

export function ServicesScreen(): ReactNode {
  const t = useStrings(homeScreenStrings);
  const tab = useStrings(tabStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const services = useTiles(useHomeLayout()).flatMap((tile) =>
    tile.setting ? { ...tile.setting, tile } : [],
  );
  const groups = browse(services, search, language);
  return (
    <Screen title={tab('services')} back={false}>
      <SearchBox label={t('search')} value={search} onChange={setSearch} />
      {groups.map(({ title, settings }) => (
        <Stack key={title} gap={10}>
          <Heading>{title}</Heading>
          {settings.map(({ tile, ...setting }) => (
            <Row
              key={tile.key}
              icon={tile.icon}
              title={tile.label}
              subtitle={[summaryOf(setting, language), tile.hidden && t('hidden')]}
              trailing={tile.mark && <Pill {...tile.mark} />}
              onPress={() => openTile(tile)}
            />
          ))}
        </Stack>
      ))}
      {services.length === 0 && (
        <EmptyState icon="grid-outline" title={t('noServices')} hint={t('noServicesHint')} />
      )}
      {services.length > 0 && groups.length === 0 && (
        <EmptyState icon="search-outline" title={common('noMatch')} hint={common('noMatchHint')} />
      )}
    </Screen>
  );
}
