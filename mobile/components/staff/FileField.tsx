import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import { MEGABYTE } from '@belfry/core/files/api';
import { uploadImage, uploadPdf } from '@belfry/core/files/staffApi';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/layout';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { ApiError } from '@/services/apiError';
import { download } from '@/services/files/download';
import type { LocalFile } from '@/services/files/localFile';
import { pickDocument, pickPicture } from '@/services/files/pickFile';
import { Button } from '../Button';
import { Field, useField, type FieldProps } from '../form/Field';
import { UPLOADING } from '../form/SubmitButton';
import { Inline } from '../Layout';
import { reduced } from '../outbox/attach';
import { Picture } from '../Picture';
import { staffKitStrings } from './strings';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  kind: 'image' | 'pdf';
  /** Residents can fetch the file only while they can see this feature. */
  feature: FeatureKey | undefined;
}

/** Picks and uploads a public picture or PDF, and holds its address. */
export function FileField<Values extends FieldValues>({ kind, feature, ...props }: Props<Values>): ReactNode {
  const t = useStrings(staffKitStrings);
  const common = useStrings(commonStrings);
  const { field, frame } = useField(props);
  const url: string | null = field.value ?? null;
  const isImage = kind === 'image';

  const upload = useMutation({
    mutationKey: UPLOADING,
    mutationFn: async (picked: LocalFile) => {
      const file = isImage ? await reduced(picked) : picked;
      const endpoint = isImage ? uploadImage : uploadPdf;
      const { maxBytes } = endpoint.upload;
      if (file.size > maxBytes) throw new ApiError('refused', t('tooLarge', { size: maxBytes / MEGABYTE }));
      field.onChange((await request(endpoint, { query: { feature }, file })).url);
    },
  });

  async function choose(): Promise<void> {
    const file = await (isImage ? pickPicture() : pickDocument(['application/pdf']));
    if (file) upload.mutate(file);
  }

  return (
    <Field {...frame} error={upload.error?.message ?? frame.error}>
      <Inline wrap role="group" aria-label={frame.label}>
        {url && isImage ? (
          <Picture url={url} alt={props.label} thumbnail contentFit="contain" style={styles.preview} />
        ) : null}
        {url && !isImage ? (
          <Button
            kind="secondary"
            icon="document-text-outline"
            label={t('openPdf')}
            onPress={() => download(url, 'document.pdf')}
          />
        ) : null}
        <Button
          kind="secondary"
          icon={isImage ? 'image-outline' : 'attach-outline'}
          label={url ? t('replace') : t(isImage ? 'chooseImage' : 'choosePdf')}
          busy={upload.isPending}
          onPress={choose}
        />
        {url ? <Button kind="plain" label={common('remove')} onPress={() => field.onChange(null)} /> : null}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({ preview: { width: 72, height: 72, borderRadius: radius.small } });
