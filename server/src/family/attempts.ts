import { after, MINUTE } from '@belfry/core/time/days';
import type { Db } from '../db/database';
import type { Charge } from '../payments/processor';
import { lockInvoice, type LockedInvoice } from './invoices';

/** How long a sheet may stay open: time enough to find a card and answer the bank. */
const SHEET_LIFETIME = 20 * MINUTE;

export interface Attempt {
  id: string;
  invoiceId: string;
  state: 'open' | 'cancelled' | 'declined' | 'succeeded' | 'surplus';
  sessionId: string | null;
}

const COLUMNS = 'id, invoice_id, state, session_id';

export const insertAttempt = (db: Db, invoice: LockedInvoice, now: Date): Promise<Attempt> =>
  db.one(
    `insert into payment_attempts (invoice_id, amount_cents, created_at, cancel_at) values ($1, $2, $3, $4)
     returning ${COLUMNS}`,
    [invoice.id, invoice.amountCents, now, after(now, SHEET_LIFETIME)],
  );

export const findAttempt = (db: Db, id: string): Promise<Attempt | undefined> =>
  db.first(`select ${COLUMNS} from payment_attempts where id = $1`, [id]);

/** Runs `work` on an attempt as it stands once its invoice is locked. An unknown attempt is left alone. */
export const withAttempt = <Result>(
  outer: Db,
  id: string,
  work: (db: Db, attempt: Attempt, invoice: LockedInvoice) => Promise<Result>,
): Promise<Result | undefined> =>
  outer.transaction(async (db) => {
    const known = await findAttempt(db, id);
    if (!known) return undefined;
    const invoice = await lockInvoice(db, known.invoiceId);
    const attempt = await db.one<Attempt>(
      `select ${COLUMNS} from payment_attempts where id = $1 for update`,
      [id],
    );
    return work(db, attempt, invoice);
  });

/** False when the attempt was given up while the processor was opening its session. */
export const attachSession = async (db: Db, id: string, sessionId: string): Promise<boolean> =>
  (await db.run(`update payment_attempts set session_id = $2 where id = $1 and state = 'open'`, [
    id,
    sessionId,
  ])) === 1;

export const setAttemptState = (db: Db, id: string, state: 'cancelled' | 'declined'): Promise<number> =>
  db.run(`update payment_attempts set state = $2 where id = $1`, [id, state]);

export const recordCharge = (db: Db, charge: Charge, state: 'succeeded' | 'surplus'): Promise<number> =>
  db.run(`update payment_attempts set state = $2, payment_ref = $3, amount_cents = $4 where id = $1`, [
    charge.attemptId,
    state,
    charge.paymentRef,
    charge.amountCents,
  ]);

export const findOpenAttempt = (db: Db, invoiceId: string): Promise<Attempt | undefined> =>
  db.first(`select ${COLUMNS} from payment_attempts where invoice_id = $1 and state = 'open'`, [invoiceId]);

export const markOverdue = (db: Db, id: string, now: Date): Promise<number> =>
  db.run(`update payment_attempts set cancel_at = $2 where id = $1`, [id, now]);

export const selectOverdueAttempts = (db: Db, now: Date): Promise<Attempt[]> =>
  db.rows(
    `select ${COLUMNS} from payment_attempts where state = 'open'
     and (cancel_at <= $1 or (select status from invoices where id = invoice_id) <> 'pending')
     order by cancel_at`,
    [now],
  );

export const markRefunded = (db: Db, id: string, now: Date): Promise<Attempt | undefined> =>
  db.first(
    `update payment_attempts set refunded_at = coalesce(refunded_at, $2) where id = $1 and state = 'surplus'
     returning ${COLUMNS}`,
    [id, now],
  );
