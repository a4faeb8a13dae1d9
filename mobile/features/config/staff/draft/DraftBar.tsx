import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Inline, Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { GUTTER } from '@/constants/layout';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useIsWide } from '@/hooks/useWindow';
import { confirm } from '@/store/confirmStore';
import { useEditor } from './editor';
import { Preview } from './Preview';
import { ReviewSheet } from './ReviewSheet';
import { draftStrings } from './strings';
import { useLines } from './useLines';

export function DraftBar({ offersPreview }: { offersPreview: boolean }): ReactNode {
  const styles = useStyles();
  const t = useStrings(draftStrings);
  const common = useStrings(commonStrings);
  const linesOf = useLines();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const { differences, retrySaving, discard } = useEditor();
  const [sheet, setSheet] = useState<'preview' | 'review' | null>(null);
  const count = differences.length;
  const close = (): void => setSheet(null);

  async function askToDiscard(): Promise<void> {
    const question = { title: t('discardTitle'), body: t('discardBody'), action: common('discard') };
    if (await confirm({ ...question, destructive: true })) discard();
  }

  return (
    <Stack gap={8} style={[styles.bar, wide && styles.wide, { paddingBottom: 12 + bottom }]}>
      {retrySaving && (
        <Banner tone="bad" text={t('notSaved')} action={{ label: common('retry'), onPress: retrySaving }} />
      )}
      <Inline>
        {wide && (
          <Stack gap={0} grow role="status">
            <Text variant="button">{t('unpublished', { count })}</Text>
            <Text variant="caption" colour="muted" numberOfLines={1}>
              {linesOf(differences).join(' · ')}
            </Text>
          </Stack>
        )}
        {offersPreview && (
          <IconButton
            icon="eye-outline"
            colour="action"
            label={t('preview')}
            onPress={() => setSheet('preview')}
          />
        )}
        {wide ? (
          <Button kind="secondary" label={common('discard')} onPress={askToDiscard} />
        ) : (
          <IconButton icon="trash-outline" colour="action" label={common('discard')} onPress={askToDiscard} />
        )}
        <Button
          label={wide ? t('review') : t('reviewCount', { count })}
          style={!wide && styles.fill}
          onPress={() => setSheet('review')}
        />
      </Inline>
      {sheet === 'review' && <ReviewSheet onClose={close} />}
      {sheet === 'preview' && (
        <Sheet title={t('previewTitle')} onClose={close}>
          <View style={styles.preview}>
            <Preview />
          </View>
        </Sheet>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.surface,
  },
  wide: { paddingHorizontal: 24 },
  fill: { flex: 1 },
  preview: { height: 600 },
}));
