import { cancelPayment, payInvoice } from '@belfry/core/family/api';
import type { PaymentSession } from '@belfry/core/payments/session';
import { useRef, useState } from 'react';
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
  // The server would refuse a second tap; this spares the parent that refusal.
  const tapped = useRef(false);

  function start(): void {
    if (tapped.current) return;
    tapped.current = true;
    opening.mutate({ params: { id: invoiceId } }, { onSettled: () => (tapped.current = false) });
  }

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
    start,
    cancel,
    submittedId,
    busy: opening.isPending || cancelling.isPending,
    sheet: session && { session, onSubmitted, onClosed: () => cancel(session.attemptId) },
  };
}
