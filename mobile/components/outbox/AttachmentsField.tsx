import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStrings } from '@/hooks/useStrings';
import { ApiError } from '@/services/apiError';
import type { LocalFile } from '@/services/files/localFile';
import { keepFile, openAttachment, type Attachment } from '@/services/outbox/attachments';
import { outboxStrings } from '@/services/outbox/strings';
import { Button, IconButton } from '../Button';
import { useField, type FieldProps } from '../form/Field';
import { UPLOADING } from '../form/SubmitButton';
import { CardIcon } from '../Icon';
import { Inline, Stack } from '../Layout';
import { Picture } from '../Picture';
import { Text } from '../Text';
import { fitFile, isPdf, loadShrinker, sourcesFor, type FileLimits, type Source } from './attach';

function Preview({ file }: { file: Attachment }): ReactNode {
  const opened = useQuery({
    queryKey: ['attachment', file],
    queryFn: () => openAttachment(file),
    enabled: !isPdf(file),
    gcTime: 0,
  });
  if (opened.data) return <Picture url={opened.data.uri} style={styles.preview} />;
  return <CardIcon name={isPdf(file) ? 'document-text-outline' : 'image-outline'} size={48} />;
}

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values>, 'optional'>, FileLimits {
  most: number;
  /** The files stay off the disk, as staff's must. */
  unsaved?: boolean;
}

/** Picks, previews and removes local photos and PDFs. Its value is `attachments`; its label names it for screen readers. */
export function AttachmentsField<Values extends FieldValues>({
  most,
  unsaved,
  ...props
}: Props<Values>): ReactNode {
  const t = useStrings(outboxStrings);
  const { field, frame } = useField(props);
  const files: readonly Attachment[] = field.value ?? [];
  // The network may be gone by the time a photo is picked.
  useEffect(() => void loadShrinker().catch(() => undefined), []);

  const adding = useMutation({
    mutationKey: UPLOADING,
    mutationFn: async (picked: LocalFile) => {
      const file = await fitFile(picked, props);
      const added = unsaved ? file : await keepFile(file);
      field.onChange([...props.form.getValues(props.name), added]);
    },
  });
  // Apart from `adding`, which holds the form back: some browsers never tell that their dialog was closed.
  const picking = useMutation({ mutationFn: (picked: Promise<LocalFile | null>) => picked });
  function choose(source: Source): void {
    adding.reset();
    picking.mutate(source.pick(), { onSuccess: (file) => file && adding.mutate(file) });
  }

  const failure = picking.error ?? adding.error;
  const error = failure instanceof ApiError ? failure.message : failure ? t('notKept') : frame.error;
  useAnnouncement(error);
  return (
    <Stack gap={6} role="group" aria-label={frame.label} style={styles.field}>
      {files.map((file, index) => (
        <Inline key={file.key ?? file.uri} gap={12}>
          <Preview file={file} />
          <Text variant="small" grow numberOfLines={3}>
            {file.name}
          </Text>
          <IconButton
            icon="close"
            colour="muted"
            label={t('removeFile', { name: file.name })}
            onPress={() => field.onChange(files.filter((_, other) => other !== index))}
          />
        </Inline>
      ))}
      {files.length < most && (
        <Inline wrap gap={12}>
          {sourcesFor(props).map((source) => (
            <Button
              key={source.label}
              kind="plain"
              icon={source.icon}
              label={t(source.label)}
              busy={adding.isPending}
              onPress={() => choose(source)}
            />
          ))}
        </Inline>
      )}
      {error || frame.hint ? (
        <Text
          key={error}
          variant="caption"
          colour={error ? 'bad' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {error ?? frame.hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { maxWidth: '100%' },
  preview: { width: 48, height: 48, borderRadius: radius.small },
});
