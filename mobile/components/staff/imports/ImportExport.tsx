import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/hooks/useStrings';
import type { LocalFile } from '@/services/files/localFile';
import { pickDocument } from '@/services/files/pickFile';
import { Button } from '../../Button';
import { Inline } from '../../Layout';
import { downloadList, type List } from './import.service';
import { ImportSheet } from './ImportSheet';
import { importStrings } from './strings';

interface Props extends List {
  /** For a list that has no exporter, or no importer. */
  only?: 'import' | 'export';
}

/** The Import and Export buttons above a staff list. */
export function ImportExport({ only, ...list }: Props): ReactNode {
  const t = useStrings(importStrings);
  const [file, setFile] = useState<LocalFile | null>(null);
  const exporting = useMutation({ mutationFn: downloadList });

  async function choose(): Promise<void> {
    // Phones know no media type for GeoJSON and disagree on CSV's, so the server judges the file.
    const picked = await pickDocument(['*/*']);
    if (picked) setFile(picked);
  }

  return (
    <Inline wrap>
      {only !== 'export' && (
        <Button kind="secondary" icon="push-outline" label={t('import')} onPress={choose} />
      )}
      {only !== 'import' && (
        <Button
          kind="secondary"
          icon="download-outline"
          label={t('export')}
          busy={exporting.isPending}
          onPress={() => exporting.mutate(list)}
        />
      )}
      {file && (
        <ImportSheet
          feature={list.feature}
          file={file}
          onChooseAnother={choose}
          onClose={() => setFile(null)}
        />
      )}
    </Inline>
  );
}
