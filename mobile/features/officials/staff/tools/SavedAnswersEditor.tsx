import { savedAnswers } from '@belfry/core/officials/staffApi';
import { excerpt } from '@belfry/core/text/clipped';
import type { ReactNode } from 'react';
import { TextField } from '@/components/form/TextField';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { SectionContext, useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { toolStrings } from './strings';

const EXCERPT = 90;

export function SavedAnswersEditor(): ReactNode {
  const t = useStrings(toolStrings);
  const section = useSection();
  return (
    <SectionContext value={{ ...section, title: t('saved'), icon: 'bookmark-outline' }}>
      <ContentEditor
        resource={savedAnswers}
        at={['saved']}
        back="/staff/messages"
        texts={{ add: t('addSaved'), empty: t('savedEmpty'), emptyHint: t('savedHint') }}
        row={({ title, body }) => ({ title, subtitle: excerpt(body, EXCERPT) })}
        blank={{ title: '', body: '' }}
        fields={(form) => (
          <>
            <TextField form={form} name="title" label={t('savedTitle')} />
            <TextField form={form} name="body" kind="text" label={t('savedBody')} />
          </>
        )}
      />
    </SectionContext>
  );
}
