import { IDEA_MAX_LENGTH, proposeIdea } from '@belfry/core/ideas/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { DiscardButton } from '@/components/form/DiscardButton';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { defineStrings } from '@/services/i18n';
import { showDone } from '@/services/toast';

const strings = defineStrings('proposeIdea', {
  en: {
    body: 'What it would change, and for whom',
    headline: 'Your idea in a few words',
    notice: 'The town hall reads each idea first. Then everyone can, so leave out names and addresses.',
    send: 'Send my idea',
    sent: 'Thank you. You will be told when it has been read.',
    title: 'Propose an idea',
  },
  fr: {
    body: 'Ce qu’elle changerait, et pour qui',
    headline: 'Votre idée en quelques mots',
    notice:
      'La mairie lit d’abord chaque idée. Elle est ensuite visible de tous : n’indiquez ni nom ni adresse.',
    send: 'Envoyer mon idée',
    sent: 'Merci. Nous vous préviendrons dès qu’elle aura été lue.',
    title: 'Proposer une idée',
  },
});

export function ProposeScreen(): ReactNode {
  const t = useStrings(strings);
  const form = useApiForm({
    schema: proposeIdea.body,
    initial: { title: '', body: '' },
    draft: { key: 'idea', saved: true },
    async onSubmit(body, idempotencyKey) {
      await request(proposeIdea, { body, idempotencyKey });
      showDone(t('sent'));
      router.replace('/my-ideas');
    },
  });
  return (
    <Screen title={t('title')} back="/ideas">
      <Banner icon="eye-outline" text={t('notice')} />
      <TextField form={form} name="title" label={t('headline')} />
      <TextField form={form} name="body" kind="text" label={t('body')} countTo={IDEA_MAX_LENGTH} />
      <SubmitButton form={form} icon="send" label={t('send')} />
      <DiscardButton form={form} />
    </Screen>
  );
}
