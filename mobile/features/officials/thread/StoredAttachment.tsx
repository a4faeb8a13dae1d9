import type { StoredFile } from '@belfry/core/files/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Picture } from '@/components/Picture';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { radius } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { download } from '@/services/download';
import { threadStrings } from './strings';

/** A photo opens in the app; a PDF goes to whatever reads one. */
export function StoredAttachment({ file: { url, name, mediaType } }: { file: StoredFile }): ReactNode {
  const t = useStrings(threadStrings);
  const [enlarged, setEnlarged] = useState(false);
  const save = (): void => void download(url, name);
  if (!mediaType.startsWith('image/'))
    return <Button kind="secondary" icon="document-text-outline" label={name} onPress={save} />;
  return (
    <>
      <Touchable aria-label={t('openFile', { name })} onPress={() => setEnlarged(true)}>
        <Picture url={url} thumbnail confidential style={styles.thumbnail} />
      </Touchable>
      {enlarged && (
        <Sheet title={name} onClose={() => setEnlarged(false)}>
          <Picture url={url} alt={name} confidential contentFit="contain" style={styles.enlarged} />
          <Button kind="secondary" icon="download-outline" label={t('download')} onPress={save} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 76, height: 76, borderRadius: radius.small },
  enlarged: { width: '100%', aspectRatio: 1, borderRadius: radius.small },
});
