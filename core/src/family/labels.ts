import type { Localized } from '../i18n/language';
import type { Booking, Invoice } from './api';

export const serviceLabels: Record<Booking['service'], Localized> = {
  canteen: { en: 'Canteen', fr: 'Cantine' },
  after_school: { en: 'After-school care', fr: 'Périscolaire' },
  holiday_club: { en: 'Holiday club', fr: 'Centre de loisirs' },
};

export const bookingStatusLabels: Record<Booking['status'], Localized> = {
  booked: { en: 'Booked', fr: 'Réservé' },
  cancelled: { en: 'Cancelled', fr: 'Annulé' },
};

export const invoiceStatusLabels: Record<Invoice['status'], Localized> = {
  unpaid: { en: 'Unpaid', fr: 'À payer' },
  pending: { en: 'Pending', fr: 'En cours' },
  paid: { en: 'Paid', fr: 'Payée' },
  failed: { en: 'Failed', fr: 'Échec' },
  withdrawn: { en: 'Withdrawn', fr: 'Annulée' },
};
