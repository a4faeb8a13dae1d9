import { defineStrings } from '@/services/i18n';

export const familyStrings = defineStrings('family', {
  en: {
    bookings: 'Bookings',
    children: 'Children',
    invoices: 'Invoices',
    myInvoices: 'My invoices',
    myInvoicesHint: 'What you owe, and your receipts',
    noBookings: 'No bookings',
    noBookingsHint:
      'Canteen, after-school and holiday club days appear here once the town hall has entered them.',
    noChildren: 'No children yet',
    noChildrenHint: 'Ask the town hall to enrol them under {{email}}.',
    noInvoices: 'No invoices yet',
    noInvoicesHint: 'When the town bills you, the invoice appears here.',
    paidOn: 'Paid on {{date}}',
    past: 'Past',
    signedInAs: 'Signed in as {{email}}',
    signInReason: 'Sign in with the address that you gave the town hall',
    signOut: 'Sign out',
    upcoming: 'Upcoming',
  },
  fr: {
    bookings: 'Réservations',
    children: 'Enfants',
    invoices: 'Factures',
    myInvoices: 'Mes factures',
    myInvoicesHint: 'Ce qui reste à payer, et vos reçus',
    noBookings: 'Aucune réservation',
    noBookingsHint:
      'La cantine, le périscolaire et le centre de loisirs s’affichent ici dès que la mairie les a saisis.',
    noChildren: 'Aucun enfant pour l’instant',
    noChildrenHint: 'Demandez à la mairie de les inscrire avec l’adresse {{email}}.',
    noInvoices: 'Aucune facture pour l’instant',
    noInvoicesHint: 'Les factures de la commune s’afficheront ici.',
    paidOn: 'Payée le {{date}}',
    past: 'Passées',
    signedInAs: 'Session ouverte avec {{email}}',
    signInReason: 'Connectez-vous avec l’adresse donnée à la mairie',
    signOut: 'Se déconnecter',
    upcoming: 'À venir',
  },
});
