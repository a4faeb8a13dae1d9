import { labelOf, statusLabels } from '@belfry/core/reports/labels';
import { dayOf } from '@belfry/core/time/days';
import { csvExporter } from '../imports/exporter';
import { column, positionColumns, usualColumns } from '../imports/table/columns';
import { allReports } from './queries';

export const reportsExporter = csvExporter({
  feature: 'reports',
  columns: {
    ref: column('Reference', 'Référence'),
    createdAt: column('Sent on', 'Envoyé le'),
    category: column('Category', 'Catégorie'),
    status: column('Status', 'État'),
    text: usualColumns.description,
    lat: positionColumns.lat,
    lng: positionColumns.lng,
    contactEmail: usualColumns.email,
    staffNote: column('Reply note', 'Réponse'),
    updatedAt: column('Last changed on', 'Modifié le'),
  },
  items: ({ db }) => allReports(db),
  cells: (report, { language, town }) => ({
    createdAt: dayOf(report.createdAt, town.timeZone),
    updatedAt: dayOf(report.updatedAt, town.timeZone),
    category: labelOf(report)[language],
    status: statusLabels[report.status][language],
  }),
});
