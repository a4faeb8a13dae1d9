import { kindOf, type NoticeFeature } from '@belfry/core/notices/kinds';
import type { noticeInput, StaffNotice } from '@belfry/core/notices/staffApi';
import type { ReactNode } from 'react';
import { AttributeFields } from '@/components/attributes/AttributeFields';
import { Banner } from '@/components/Banner';
import { SwitchField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { PositionField } from '@/components/form/PositionField';
import { TextField } from '@/components/form/TextField';
import { FileField } from '@/components/staff/FileField';
import type { FormOf } from '@/hooks/useApiForm';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { staffNoticeStrings } from './strings';

interface Props {
  feature: NoticeFeature;
  form: FormOf<typeof noticeInput>;
  saved: StaffNotice | undefined;
}

export function NoticeFields({ feature, form, saved }: Props): ReactNode {
  const t = useStrings(staffNoticeStrings);
  const language = useLanguage();
  const formats = useFormats();
  const { labels, parts, attributes, alertTopic } = kindOf(feature);
  return (
    <>
      <TextField form={form} name="title" label={labels.title[language]} />
      <TextField form={form} name="place" label={labels.place[language]} optional />
      <DateField form={form} name="startsOn" label={labels.startsOn[language]} />
      <DateField form={form} name="endsOn" label={labels.endsOn[language]} />
      {parts.includes('photo') && (
        <FileField
          form={form}
          name="photoUrl"
          kind="image"
          feature={feature}
          label={t('photo')}
          hint={t('photoHint')}
          optional
        />
      )}
      <TextField form={form} name="body" kind="text" label={t('body')} optional />
      <AttributeFields form={form} attributes={attributes} />
      {parts.includes('contact') && (
        <>
          <TextField form={form} name="email" kind="email" label={t('email')} optional />
          <TextField form={form} name="link" kind="url" label={t('link')} optional />
        </>
      )}
      {parts.includes('position') && <PositionField form={form} label={t('position')} optional />}
      {saved?.alertedAt ? (
        <Banner
          icon="notifications-outline"
          text={t('alerted', { when: formats.dateTime(saved.alertedAt) })}
        />
      ) : (
        alertTopic && (
          <SwitchField form={form} name="sendAlert" label={t('sendAlert')} hint={t('sendAlertHint')} />
        )
      )}
    </>
  );
}
