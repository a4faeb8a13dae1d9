import { cancelPayment, payInvoice } from '@belfry/core/family/api';
import type { PaymentSession } from '@belfry/core/payments/session';
import { useState } from 'react';
import { useApiAction } from '@/hooks/useApi';
import type { PaymentSheetProps } from '@/services/paymentSheet';
import { refreshAll } from '@/services/queryClient';

export interface Payment {
  start(): void;
  cancel(attemptId: string): void;
  busy: boolean;
  /** Set while the card sheet is open. */
  sheet: PaymentSheetProps | null;
  /** The attempt for which this screen has handed a card over. */
  submittedId: string | undefined;
}

export function usePayment(invoiceId: string): Payment {
  const [session, setSession] = useState<PaymentSession | null>(null);
  const [submittedId, setSubmittedId] = useState<string>();
  const opening = useApiAction(payInvoice, { onSuccess: setSession });
  const cancelling = useApiAction(cancelPayment);

  function cancel(id: string): void {
    setSession(null);
    cancelling.mutate({ params: { id } });
  }

  function onSubmitted(): void {
    setSubmittedId(session?.attemptId);
    setSession(null);
    void refreshAll();
  }

  return {
    start: () => opening.mutate({ params: { id: invoiceId } }),
    cancel,
    submittedId,
    busy: opening.isPending || cancelling.isPending,
    sheet: session && { session, onSubmitted, onClosed: () => cancel(session.attemptId) },
  };
}
