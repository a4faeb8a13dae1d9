import { requestsManifest, type RequestsKey } from '@belfry/core/requests/features';
import { statusLabels } from '@belfry/core/requests/labels';
import { csvExporter, onTownClocks, type Exporter } from '../imports/exporter';
import { column, usualColumns } from '../imports/table/columns';
import { allOffers } from './offers';
import { allRequests } from './queries';

const isHire = (feature: RequestsKey): boolean => requestsManifest(feature).kind === 'hire';

const requestsExporter = (feature: RequestsKey): Exporter =>
  csvExporter({
    feature,
    columns: {
      ref: column('Reference', 'Référence'),
      createdAt: column('Sent on', 'Envoyée le'),
      offer: column('For', 'Objet'),
      startsAt: column('Start', 'Début'),
      ...(isHire(feature) && { endsAt: column('End', 'Fin'), attendees: column('People', 'Personnes') }),
      status: column('Status', 'État'),
      name: usualColumns.name,
      email: usualColumns.email,
      phone: usualColumns.phone,
      note: column('Message', 'Message'),
      answer: column('Answer', 'Réponse'),
    },
    items: ({ db }) => allRequests(db, feature),
    cells: (request, context) => ({
      offer: request.offer.name,
      createdAt: onTownClocks(request.createdAt, context),
      startsAt: onTownClocks(request.startsAt, context),
      endsAt: onTownClocks(request.endsAt, context),
      status: statusLabels[request.status][context.language],
    }),
  });

const offersExporter = (feature: RequestsKey): Exporter =>
  csvExporter({
    feature,
    kind: 'offers',
    columns: {
      name: usualColumns.name,
      description: usualColumns.description,
      place: column('Place', 'Lieu'),
      hours: column('Hours', 'Horaires'),
      ...(isHire(feature) && { capacity: column('Capacity', 'Capacité') }),
      price: column('Price', 'Tarif'),
      instructions: { label: requestsManifest(feature).texts.instructions },
    },
    items: ({ db }) => allOffers(db, feature),
  });

export const exportersOf = (feature: RequestsKey): Exporter[] => [
  requestsExporter(feature),
  offersExporter(feature),
];
