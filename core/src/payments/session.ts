import { z } from 'zod';
import { id } from '../validation/fields';

/** What the app's payment sheet needs in order to take a card for one attempt. */
export const paymentSession = z.object({
  attemptId: id,
  /** The processor's own handle, which only its sheet understands. */
  clientSecret: z.string(),
  amountCents: z.number().int(),
  currency: z.literal('EUR'),
});
export type PaymentSession = z.infer<typeof paymentSession>;

/** Each processor's codes are mapped to these, so that the reason reads in the parent's language. */
export const declineReason = z.enum([
  'insufficient_funds',
  'expired_card',
  'wrong_details',
  'not_authenticated',
  'refused',
]);
export type DeclineReason = z.infer<typeof declineReason>;
