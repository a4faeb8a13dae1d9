import type { Draft } from '@belfry/core/config/changes';
import { getDraft, listFeatures } from '@belfry/core/config/staffApi';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Stack } from '@/components/Layout';
import { Pending } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useSection } from '@/components/staff/section';
import { Heading } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useFocusAfter } from '@/hooks/useFocus';
import { useStrings } from '@/hooks/useStrings';
import { useTextScale } from '@/hooks/useWindow';
import { DraftBar } from './DraftBar';
import { EditorContext, useEditorOf, type Editor } from './editor';
import { Preview, PREVIEW_WIDTH } from './Preview';
import { draftStrings } from './strings';

/** In a narrower window, the preview opens from the draft's bar. */
const PREVIEW_BESIDE_FROM = 1100;

interface BenchProps {
  published: Editor['published'];
  stored: Draft | null;
  children: ReactNode;
}

function Bench({ published, stored, children }: BenchProps): ReactNode {
  const t = useStrings(draftStrings);
  const previewBeside = useWindowDimensions().width >= PREVIEW_BESIDE_FROM * Math.max(1, useTextScale());
  const editor = useEditorOf(published, stored);
  const hasDraft = editor.differences.length > 0;
  const panes = useFocusAfter(hasDraft ? null : published.revision);
  return (
    <EditorContext value={editor}>
      <View ref={panes} style={styles.panes}>
        <Stack grow gap={0}>
          {children}
        </Stack>
        {previewBeside && (
          <Stack style={styles.preview}>
            <Heading>{t('previewTitle')}</Heading>
            <Preview />
          </Stack>
        )}
      </View>
      {hasDraft && <DraftBar offersPreview={!previewBeside} />}
    </EditorContext>
  );
}

/** Gives a screen the draft to edit, with the live preview beside it and the way to publish below. */
export function Workbench({ children }: { children: ReactNode }): ReactNode {
  const { title } = useSection();
  const latest = useApi(listFeatures, {}, { refetchInterval: 30_000 });
  const kept = useApi(getDraft);
  if (!latest.data || !kept.data) {
    return (
      <Screen title={title} back="/staff">
        <Pending
          query={{
            ...(latest.data ? kept : latest),
            refetch: () => Promise.all([latest.refetch(), kept.refetch()]),
          }}
        />
      </Screen>
    );
  }
  const { revision, featuresRevision, town, items: features } = latest.data;
  return (
    <Bench published={{ revision, featuresRevision, town, features }} stored={kept.data.draft}>
      {children}
    </Bench>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  preview: { width: PREVIEW_WIDTH, marginTop: 24, marginBottom: 16, marginLeft: 8, marginRight: 24 },
});
