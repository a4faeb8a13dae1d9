import { browse } from '@belfry/core/catalogue/browse';
import { featureKeys, isFeatureKey } from '@belfry/core/catalogue/catalogue';
import { stateAt } from '@belfry/core/config/availability';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchBox } from '@/components/Input';
import { Inline, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useSection } from '@/components/staff/section';
import { Heading } from '@/components/Text';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import { useIsWide, useTextScale } from '@/hooks/useWindow';
import { useLanguage } from '@/store/languageStore';
import { useInsights } from '../draft/draft.service';
import { useEditor } from '../draft/editor';
import { draftStrings } from '../draft/strings';
import { NewLinkSheet } from '../feature/NewLinkSheet';
import { FeatureCard } from './FeatureCard';
import { catalogueStrings } from './strings';

function Actions(): ReactNode {
  const t = useStrings(catalogueStrings);
  const draft = useStrings(draftStrings);
  const section = useSection();
  const [adding, setAdding] = useState(false);
  return (
    <Inline wrap>
      <Button kind="secondary" label={t('order')} onPress={() => section.open('order')} />
      <Button kind="secondary" label={draft('history')} onPress={() => section.open('history')} />
      <Button kind="secondary" icon="add" label={t('linkTile')} onPress={() => setAdding(true)} />
      {adding && <NewLinkSheet onClose={() => setAdding(false)} />}
    </Inline>
  );
}

export function CatalogueScreen(): ReactNode {
  const t = useStrings(catalogueStrings);
  const common = useStrings(commonStrings);
  const wide = useIsWide();
  const insightOf = useInsights();
  const { edited, now } = useEditor();
  const [search, setSearch] = useState('');
  const groups = browse(edited.features, search, useLanguage());
  const on = edited.features.filter(
    ({ key, schedule }) => isFeatureKey(key) && stateAt(schedule, now) === 'on',
  );
  const cell = [styles.cell, { flexBasis: 330 * useTextScale() }];
  return (
    <Screen
      title={useSection().title}
      subtitle={t('howMany', { count: on.length, total: featureKeys.length })}
      back="/staff"
      actions={wide && <Actions />}
    >
      {!wide && <Actions />}
      <SearchBox label={t('search')} value={search} onChange={setSearch} />
      {groups.map(({ title, settings }) => (
        <Stack key={title} gap={10}>
          <Heading>{title}</Heading>
          <View style={styles.cards}>
            {settings.map((setting) => (
              <View key={setting.key} style={[cell, styles.filled]}>
                <FeatureCard setting={setting} insight={insightOf(setting.key)} />
              </View>
            ))}
            {/* Keeps a last odd card to one column. */}
            <View style={cell} />
          </View>
        </Stack>
      ))}
      {groups.length === 0 && (
        <EmptyState icon="search-outline" title={common('noMatch')} hint={common('noMatchHint')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  cell: { flexGrow: 1, flexShrink: 1 },
  filled: { paddingBottom: 12 },
});
