import type { ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import { confirm } from '@/store/confirmStore';
import { Button } from '../Button';

const strings = defineStrings('discard', {
  en: {
    changes: 'Discard changes',
    changesTitle: 'Discard what you changed?',
    draft: 'Discard this draft',
    draftTitle: 'Discard what you have written?',
  },
  fr: {
    changes: 'Abandonner les modifications',
    changesTitle: 'Abandonner vos modifications ?',
    draft: 'Abandonner ce brouillon',
    draftTitle: 'Abandonner ce que vous avez écrit ?',
  },
});

interface Props {
  form: { hasDraft: boolean; discardDraft(): void };
  what?: 'draft' | 'changes';
}

/** Shows while its form has a draft, and asks before it throws that away. */
export function DiscardButton({ form, what = 'draft' }: Props): ReactNode {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);

  async function discard(): Promise<void> {
    if (await confirm({ title: t(`${what}Title`), action: common('discard'), destructive: true }))
      form.discardDraft();
  }

  return form.hasDraft && <Button kind="plain" label={t(what)} onPress={discard} />;
}
