import type { DeclineReason } from '@belfry/core/payments/session';

export interface Order {
  /** Comes back in each event about this order. */
  attemptId: string;
  /** For the bank statement. */
  invoiceRef: string;
  amountCents: number;
  currency: 'EUR';
}

export interface Charge {
  type: 'succeeded';
  attemptId: string;
  /** The processor's name for the payment, by which the town finds it there. */
  paymentRef: string;
  amountCents: number;
}

/** A decline ends its session: the next card needs a new one. */
export interface Decline {
  type: 'declined';
  attemptId: string;
  reason: DeclineReason;
}

export type PaymentEvent = Charge | Decline;

/**
 * A card processor. docs/payments.md tells how to add one, and dev/payments/contract.ts tests what is promised here.
 * A call rejects when the processor cannot be reached, or once its signal aborts.
 */
export interface PaymentProcessor {
  /** Nobody can charge the session without its `clientSecret`, and it is charged at most once. */
  openSession(order: Order, signal: AbortSignal): Promise<{ sessionId: string; clientSecret: string }>;
  /** `cancelled` promises that the session never took money and never will. It is safe to repeat. */
  cancelSession(sessionId: string, signal: AbortSignal): Promise<'cancelled' | 'charged'>;
  /** Checks a webhook's signature against its raw body. A genuine one about anything else is `irrelevant`. */
  readWebhook(request: Request): Promise<PaymentEvent | 'irrelevant' | 'forged'>;
}
