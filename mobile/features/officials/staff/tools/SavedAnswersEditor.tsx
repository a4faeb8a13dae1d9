import { savedAnswers } from '@belfry/core/officials/staffApi';
import { excerpt } from '@belfry/core/text/clipped';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Inline } from '@/components/Layout';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { SectionContext, useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { useIsWide } from '@/hooks/useWindow';
import { toolStrings } from './strings';

const EXCERPT = 90;

export function SavedAnswersEditor(): ReactNode {
  const t = useStrings(toolStrings);
  const section = useSection();
  const wide = useIsWide();
  return (
    <SectionContext value={{ ...section, title: t('saved'), icon: 'bookmark-outline' }}>
      <ContentEditor
        resource={savedAnswers}
        at={['saved']}
        texts={{ add: t('addSaved'), empty: t('savedEmpty'), emptyHint: t('savedHint') }}
        toolbar={
          wide && (
            <Inline>
              <Button
                kind="plain"
                icon="arrow-back"
                label={t('backToInbox')}
                onPress={() => section.close()}
              />
            </Inline>
          )
        }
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
