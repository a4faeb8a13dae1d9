export interface PaymentProcessor {
  /** Opens a payment sheet's session. Asked twice for one attempt, it gives the same session. */
  openSession(attempt: {
    id: string;
    amountCents: number;
    currency: 'EUR';
  }): Promise<{ clientSecret: string }>;
}
