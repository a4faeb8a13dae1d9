import type { StoredFile } from '@belfry/core/files/api';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { PrivatePhoto } from '@/components/PrivatePhoto';
import { useStrings } from '@/hooks/useStrings';
import { download } from '@/services/files/download';
import { threadStrings } from './strings';

/** A photo opens in the app; a PDF goes to whatever reads one. */
export function StoredAttachment({ file: { url, name, mediaType } }: { file: StoredFile }): ReactNode {
  const t = useStrings(threadStrings);
  const save = (): void => void download(url, name);
  if (!mediaType.startsWith('image/'))
    return <Button kind="secondary" icon="document-text-outline" label={name} onPress={save} />;
  return (
    <PrivatePhoto url={url} name={name} label={t('openFile', { name })}>
      <Button kind="secondary" icon="download-outline" label={t('download')} onPress={save} />
    </PrivatePhoto>
  );
}
