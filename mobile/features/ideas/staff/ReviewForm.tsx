import type { Idea } from '@belfry/core/ideas/api';
import { reviewIdea } from '@belfry/core/ideas/staffApi';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useSection } from '@/components/staff/section';
import { commonStrings } from '@/constants/strings';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { showDone } from '@/services/toast';
import { ideasStaffStrings } from './strings';

export function ReviewForm({ idea }: { idea: Idea }): ReactNode {
  const t = useStrings(ideasStaffStrings);
  const common = useStrings(commonStrings);
  const section = useSection();
  const form = useApiForm({
    schema: reviewIdea.body,
    initial: { status: idea.status === 'rejected' ? 'rejected' : 'published', answer: idea.answer },
    draft: { key: `review.${idea.id}` },
    async onSubmit(body) {
      await request(reviewIdea, { params: { id: idea.id }, body });
      showDone(common('saved'));
      section.close();
    },
  });
  const status = useWatch({ control: form.control, name: 'status' });
  const decisions = reviewIdea.body.shape.status.options.map((value) => ({ value, label: t(`to.${value}`) }));
  return (
    <>
      <ChoiceField form={form} name="status" label={t('decision')} options={decisions} />
      <TextField
        form={form}
        name="answer"
        kind="text"
        label={t(`answer.${status}`)}
        hint={t(`readers.${status}`)}
        optional={status === 'published'}
      />
      <SubmitButton form={form} label={common('save')} />
    </>
  );
}
