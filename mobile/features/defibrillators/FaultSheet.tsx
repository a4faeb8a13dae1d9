import { faultProblem, LONGEST_COMMENT, reportFault } from '@belfry/core/defibrillators/api';
import { problemLabels } from '@belfry/core/defibrillators/labels';
import type { ReactNode } from 'react';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/Sheet';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { defineStrings } from '@/services/i18n';
import { showDone } from '@/services/toast';
import { useLanguage } from '@/store/languageStore';

const strings = defineStrings('fault', {
  en: {
    comment: 'Comment',
    problem: 'What is wrong?',
    send: 'Send',
    sent: 'Thank you. The town hall will check it.',
  },
  fr: {
    comment: 'Commentaire',
    problem: 'Quel est le problème ?',
    send: 'Envoyer',
    sent: 'Merci. La mairie va le vérifier.',
  },
});

interface Props {
  id: string;
  title: string;
  onClose(): void;
}

export function FaultSheet({ id, title, onClose }: Props): ReactNode {
  const t = useStrings(strings);
  const language = useLanguage();
  const form = useApiForm({
    schema: reportFault.body,
    initial: { comment: '' },
    draft: { key: `fault.${id}`, saved: true },
    async onSubmit(body, idempotencyKey) {
      await request(reportFault, { params: { id }, body, idempotencyKey });
      showDone(t('sent'));
      onClose();
    },
  });
  const problems = faultProblem.options.map((value) => ({ value, label: problemLabels[value][language] }));
  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceField form={form} name="problem" label={t('problem')} options={problems} />
      <TextField
        form={form}
        name="comment"
        kind="text"
        label={t('comment')}
        countTo={LONGEST_COMMENT}
        optional
      />
      <SubmitButton form={form} icon="send" label={t('send')} />
    </Sheet>
  );
}
