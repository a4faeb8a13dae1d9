import type { NewsItem } from '@belfry/core/news/api';
import { excerpt } from '@belfry/core/text/clipped';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Picture } from '@/components/Picture';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { radius } from '@/constants/layout';
import { useFeature, useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useTextScale } from '@/hooks/useWindow';
import { useNews } from './news.service';
import { newsStrings } from './strings';

/** Enough for two lines. A screen reader would read out whatever is merely clipped. */
const EXCERPT = 180;

function NewsCard({ item }: { item: NewsItem }): ReactNode {
  const formats = useFormats();
  const flexBasis = 130 * useTextScale();
  return (
    <Card onPress={() => router.push(`/news/${item.id}`)}>
      <Inline wrap gap={14}>
        {item.imageUrl ? <Picture url={item.imageUrl} thumbnail style={styles.picture} /> : null}
        <Stack gap={4} style={[styles.texts, { flexBasis }]}>
          <Text variant="strong">{item.title}</Text>
          <Text variant="small" colour="neutral" numberOfLines={2}>
            {excerpt(item.body, EXCERPT)}
          </Text>
          <Text variant="caption" colour="muted">
            {formats.date(item.publishedAt)}
          </Text>
        </Stack>
      </Inline>
    </Card>
  );
}

export function NewsScreen(): ReactNode {
  const t = useStrings(newsStrings);
  const { label, icon } = useFeature('news');
  return (
    <Screen title={label} scroll={false}>
      <QueryList
        query={useNews()}
        empty={{ icon, title: t('empty'), hint: t('emptyHint') }}
        renderItem={(item) => <NewsCard item={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { width: 96, height: 96, borderRadius: radius.small },
  texts: { flexGrow: 1, flexShrink: 1 },
});
