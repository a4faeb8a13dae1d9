import { wholePosition } from '@belfry/core/geo/fields';
import {
  REPORT_LIMITS,
  reportCategory,
  reportFields,
  sendReport,
  uploadReportPhoto,
  type Receipt,
} from '@belfry/core/reports/api';
import { categoryLabels } from '@belfry/core/reports/labels';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { DiscardButton } from '@/components/form/DiscardButton';
import { PositionField } from '@/components/form/PositionField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { AttachmentsField } from '@/components/outbox/AttachmentsField';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { attachments } from '@/services/outbox/attachments';
import { sendOrQueue } from '@/services/outbox/sendOrQueue';
import { useLanguage } from '@/store/languageStore';
import { reportFormStrings } from './formStrings';

const DRAFT_KEY = 'report';
const schema = reportFields.extend({ files: attachments }).check(wholePosition);

const send = (
  { files, ...fields }: z.output<typeof schema>,
  idempotencyKey: string,
): Promise<Receipt | null> =>
  sendOrQueue(sendReport, {
    body: { ...fields, kind: fields.category === 'suggestion' ? 'suggestion' : 'problem' },
    idempotencyKey,
    title: fields.text,
    upload: { endpoint: uploadReportPhoto, field: 'photoIds', files },
    form: { href: '/reports', draftKey: DRAFT_KEY },
  });

/** `onSent` is given null when the report has to wait in the queue. */
export function ReportForm({ onSent }: { onSent(receipt: Receipt | null): void }): ReactNode {
  const t = useStrings(reportFormStrings);
  const language = useLanguage();
  const form = useApiForm({
    schema,
    initial: { text: '', files: [], lat: null, lng: null, contactEmail: '' },
    draft: { key: DRAFT_KEY, saved: true },
    onSubmit: (values, idempotencyKey) => send(values, idempotencyKey).then(onSent),
  });
  const isSuggestion = useWatch({ control: form.control, name: 'category' }) === 'suggestion';
  const categories = reportCategory.options.map((value) => ({
    value,
    label: categoryLabels[value][language],
  }));

  return (
    <>
      <ChoiceField form={form} name="category" label={t('category')} options={categories} />
      <TextField
        form={form}
        name="text"
        kind="text"
        label={t('text')}
        hint={t(isSuggestion ? 'textHintSuggestion' : 'textHint')}
        countTo={REPORT_LIMITS.text}
      />
      <AttachmentsField
        form={form}
        name="files"
        label={t('photos')}
        hint={t('photosHint')}
        most={REPORT_LIMITS.photos}
        photoBytes={REPORT_LIMITS.photoBytes}
      />
      <PositionField form={form} label={t('location')} optional compact />
      <TextField form={form} name="contactEmail" kind="email" label={t('contactEmail')} optional />
      <SubmitButton form={form} icon="send" label={t('send')} />
      <DiscardButton form={form} />
    </>
  );
}
