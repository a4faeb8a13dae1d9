import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { Picture } from '@/components/Picture';
import { QueryView, shownData } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { radius } from '@/constants/layout';
import { useFeature, useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { shareNewsItem, useNewsItem } from './news.service';
import { newsStrings } from './strings';

export function NewsItemScreen(): ReactNode {
  const t = useStrings(newsStrings);
  const formats = useFormats();
  const query = useNewsItem(useLocalSearchParams<{ id: string }>().id);
  const shown = shownData(query);
  return (
    <Screen
      title={useFeature('news').label}
      back="/news"
      actions={
        shown && (
          <IconButton icon="share-social-outline" label={t('share')} onPress={() => shareNewsItem(shown)} />
        )
      }
    >
      <QueryView query={query}>
        {({ imageUrl, title, publishedAt, body }) => (
          <>
            {imageUrl ? <Picture url={imageUrl} style={styles.picture} /> : null}
            <Stack gap={4}>
              <Heading variant="display">{title}</Heading>
              <Text variant="caption" colour="muted">
                {formats.date(publishedAt)}
              </Text>
            </Stack>
            <Text selectable>{body}</Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 16 / 9, borderRadius: radius.medium } });
