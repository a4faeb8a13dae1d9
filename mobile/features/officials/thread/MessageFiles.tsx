import { MEGABYTE } from '@belfry/core/files/api';
import { ATTACHMENT_MAX_BYTES, MOST_ATTACHMENTS } from '@belfry/core/officials/conversation';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/Field';
import { AttachmentsField } from '@/components/outbox/AttachmentsField';
import { useStrings } from '@/hooks/useStrings';
import { threadStrings } from './strings';

/** The server would shrink a larger photo anyway, after a long upload on a weak signal. */
const PHOTO_BYTES = 2 * MEGABYTE;

export function MessageFiles<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'> & { unsaved?: boolean },
): ReactNode {
  const t = useStrings(threadStrings);
  return (
    <AttachmentsField
      {...props}
      label={t('attachments')}
      most={MOST_ATTACHMENTS}
      photoBytes={PHOTO_BYTES}
      pdfBytes={ATTACHMENT_MAX_BYTES}
    />
  );
}
