import {
  dayLabels,
  lastDayLabel,
  shelfOf,
  standingOf,
  type DocumentsKey,
} from '@belfry/core/documents/shelves';
import { staffDocuments } from '@belfry/core/documents/staffApi';
import { DOCUMENT_MAX_BYTES, MEGABYTE } from '@belfry/core/files/api';
import type { ReactNode } from 'react';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { TextField } from '@/components/form/TextField';
import { Pill } from '@/components/Pill';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { FileField } from '@/components/staff/FileField';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useSection } from '@/components/staff/section';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { useLanguage } from '@/store/languageStore';
import { documentsEditorStrings } from './strings';

export function DocumentsEditor(): ReactNode {
  const feature = useSection().feature as DocumentsKey;
  const shelf = shelfOf(feature);
  const t = useStrings(documentsEditorStrings);
  const language = useLanguage();
  const formats = useFormats();
  const today = useToday();
  const kinds = Object.entries(shelf.kinds ?? {}).map(([value, name]) => ({ value, label: name[language] }));
  return (
    <ContentEditor
      resource={staffDocuments}
      scope={{ feature }}
      texts={{ add: t('add'), empty: shelf.empty[language], emptyHint: t('emptyHint') }}
      toolbar={<ImportExport feature={feature} />}
      row={(document) => {
        const { title, kind, reference, day, fileUrl, link } = document;
        const standing = standingOf(document, shelf, today);
        const facts = [formats.day(day), kinds.find(({ value }) => value === kind)?.label, reference];
        return {
          title,
          subtitle: [facts.filter(Boolean).join(' · '), !fileUrl && !link && t('noFile')],
          trailing: standing !== 'shown' && <Pill label={t(standing)} />,
        };
      }}
      blank={{
        title: '',
        kind: kinds[0]?.value ?? null,
        reference: '',
        day: shelf.datedBy === 'meeting' ? '' : today,
        lastDay: null,
        fileUrl: null,
        link: '',
        coverUrl: null,
      }}
      fields={(form) => (
        <>
          <TextField form={form} name="title" label={t('title')} />
          {kinds.length > 0 && <ChoiceField form={form} name="kind" label={t('kind')} options={kinds} />}
          <DateField form={form} name="day" label={dayLabels[shelf.datedBy][language]} />
          {shelf.datedBy === 'display' && (
            <DateField form={form} name="lastDay" label={lastDayLabel[language]} optional />
          )}
          <TextField form={form} name="reference" label={t('reference')} optional />
          <FileField
            form={form}
            name="fileUrl"
            kind="pdf"
            feature={feature}
            label={t('pdf')}
            hint={t('pdfHint', { size: DOCUMENT_MAX_BYTES / MEGABYTE })}
          />
          <TextField form={form} name="link" kind="url" label={t('link')} hint={t('linkHint')} />
          {shelf.datedBy === 'issue' && (
            <FileField
              form={form}
              name="coverUrl"
              kind="image"
              feature={feature}
              label={t('cover')}
              optional
            />
          )}
        </>
      )}
    />
  );
}
