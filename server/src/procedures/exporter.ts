import { situations } from '@belfry/core/procedures/situations';
import { csvExporter } from '../imports/exporter';
import { column } from '../imports/table/columns';
import { allProcedures } from './queries';

export const proceduresExporter = csvExporter({
  feature: 'procedures',
  columns: {
    title: column('Title', 'Titre'),
    situation: column('Life situation', 'Moment de vie'),
    description: column('Description', 'Description'),
    checklist: column('To do and bring', 'À faire et à apporter'),
    place: column('Place', 'Lieu'),
    url: column('Link', 'Lien'),
    byAppointment: column('By appointment', 'Sur rendez-vous'),
  },
  items: ({ db }) => allProcedures(db),
  cells: (procedure, { language }) => ({
    situation: situations[procedure.situation].name[language],
  }),
});
