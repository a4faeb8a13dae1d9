import { Refusal } from '@belfry/core/api/refusal';
import type { Invoice } from '@belfry/core/family/api';

/** Why an invoice that is neither unpaid nor failed cannot be paid or changed. */
export function notPayable({ status }: Pick<Invoice, 'status'>): Refusal {
  if (status === 'pending') {
    return new Refusal(409, 'payment_under_way', {
      en: 'A payment of this invoice is already under way.',
      fr: 'Un paiement de cette facture est déjà en cours.',
    });
  }
  return status === 'paid'
    ? new Refusal(409, 'already_paid', {
        en: 'This invoice is already paid.',
        fr: 'Cette facture est déjà payée.',
      })
    : new Refusal(409, 'invoice_withdrawn', {
        en: 'The town has withdrawn this invoice.',
        fr: 'La commune a annulé cette facture.',
      });
}

export const noProcessor = (): Refusal =>
  new Refusal(409, 'no_processor', {
    en: 'The town does not take card payments in the app. Pay at the town hall.',
    fr: 'La commune n’accepte pas le paiement par carte dans l’application. Réglez en mairie.',
  });

export const processorDown = (): Refusal =>
  new Refusal(503, 'processor_down', {
    en: 'The payment service is not answering. Try again in a few minutes.',
    fr: 'Le service de paiement ne répond pas. Réessayez dans quelques minutes.',
  });

export const alreadyCharged = (): Refusal =>
  new Refusal(409, 'already_charged', {
    en: 'The card has already been charged. The bank’s confirmation is on its way.',
    fr: 'La carte a déjà été débitée. La confirmation de la banque est en route.',
  });

export const forgedWebhook = (): Refusal =>
  new Refusal(400, 'bad_signature', {
    en: 'This does not carry the payment processor’s signature.',
    fr: 'Ce message ne porte pas la signature du prestataire de paiement.',
  });

export const attemptEnded = (): Refusal =>
  new Refusal(409, 'attempt_ended', {
    en: 'This payment was cancelled before it began. Nothing was charged.',
    fr: 'Ce paiement a été annulé avant de commencer. Rien n’a été débité.',
  });
