import { isOwed } from '@belfry/core/family/rules';
import type { DeclineReason } from '@belfry/core/payments/session';
import { id } from '@belfry/core/validation/fields';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Charge, PaymentEvent } from '../payments/processor';
import { recordCharge, setAttemptState, withAttempt } from './attempts';
import { setStanding } from './invoices';

/** Ends an open attempt that took no money, which makes its invoice payable again. */
export const endAttempt = (outer: Db, attemptId: string, declineReason?: DeclineReason): Promise<void> =>
  withAttempt(outer, attemptId, async (db, attempt, invoice) => {
    if (attempt.state !== 'open') return;
    await setAttemptState(db, attempt.id, declineReason ? 'declined' : 'cancelled');
    if (invoice.status === 'pending')
      await setStanding(db, invoice.id, { status: declineReason ? 'failed' : 'unpaid', declineReason });
  });

/** Money that was taken always counts, whatever became of its attempt: it pays the invoice, or is to be refunded. */
const takeCharge = ({ db: outer, now }: Context, charge: Charge): Promise<void> =>
  withAttempt(outer, charge.attemptId, async (db, attempt, invoice) => {
    if (attempt.state === 'succeeded' || attempt.state === 'surplus') return;
    const pays = isOwed(invoice) && charge.amountCents === invoice.amountCents;
    const { paymentRef } = charge;
    if (pays)
      await setStanding(db, invoice.id, { status: 'paid', paymentMethod: 'card', paymentRef, paidAt: now });
    else await endAttempt(db, attempt.id);
    await recordCharge(db, charge, pays ? 'succeeded' : 'surplus');
  });

/** Applies a signed event. Events may come twice, late or in any order. */
export async function settle(context: Context, event: PaymentEvent): Promise<void> {
  // The town's account at the processor may take other payments than Belfry's.
  if (!id.safeParse(event.attemptId).success) return;
  if (event.type === 'succeeded') await takeCharge(context, event);
  else await endAttempt(context.db, event.attemptId, event.reason);
}
