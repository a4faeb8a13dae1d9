import axios from 'axios';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Banner } from '@/components/Banner';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/Sheet';
import { useApiForm } from '@/hooks/useApiForm';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import type { PaymentSheetProps } from '@/services/paymentSheet';
import { services } from '@/services/services';
import { testCards } from '../payments/testCards';

const strings = defineStrings('fakePaymentSheet', {
  en: {
    cardNumber: 'Card number',
    declining: 'Card that is declined',
    notice: 'This is the test processor. No money moves.',
    pay: 'Pay {{amount}}',
    succeeding: 'Card that succeeds',
    testCards: 'Test cards',
    title: 'Pay by card',
  },
  fr: {
    cardNumber: 'Numéro de carte',
    declining: 'Carte refusée',
    notice: 'Ceci est le prestataire de test. Aucune somme n’est débitée.',
    pay: 'Payer {{amount}}',
    succeeding: 'Carte acceptée',
    testCards: 'Cartes de test',
    title: 'Payer par carte',
  },
});

const card = z.object({ cardNumber: z.string().trim().min(1) });

/** The sheet of dev/payments/fakeProcessor.ts. */
export function FakePaymentSheet({ session, onSubmitted, onClosed }: PaymentSheetProps): ReactNode {
  const t = useStrings(strings);
  const amount = useFormats().euros(session.amountCents);
  const form = useApiForm({
    schema: card,
    initial: { cardNumber: '' },
    async onSubmit({ cardNumber }) {
      const { data } = await axios.post<{ taken: boolean }>(`${services().serverUrl}/dev/payments`, {
        clientSecret: session.clientSecret,
        cardNumber,
      });
      (data.taken ? onSubmitted : onClosed)();
    },
  });
  const options = (['succeeding', 'declining'] as const).map((name) => ({
    value: testCards[name],
    label: t(name),
  }));
  return (
    <Sheet title={t('title')} onClose={onClosed}>
      <Banner tone="warning" icon="flask-outline" text={t('notice')} />
      <ChoiceField form={form} name="cardNumber" label={t('testCards')} options={options} />
      <TextField form={form} name="cardNumber" kind="phone" label={t('cardNumber')} submits />
      <SubmitButton form={form} icon="lock-closed-outline" label={t('pay', { amount })} />
    </Sheet>
  );
}
