import { statusLabels } from '@belfry/core/ideas/labels';
import { csvExporter, onTownClocks } from '../imports/exporter';
import { column } from '../imports/table/columns';
import { allIdeas } from './queries';

export const ideasExporter = csvExporter({
  feature: 'ideas',
  columns: {
    createdAt: column('Sent on', 'Envoyée le'),
    title: column('Title', 'Titre'),
    body: column('Description', 'Description'),
    status: column('Status', 'État'),
    supportCount: column('Supporters', 'Soutiens'),
    answer: column('Answer', 'Réponse'),
  },
  items: ({ db }) => allIdeas(db),
  cells: (idea, context) => ({
    createdAt: onTownClocks(idea.createdAt, context),
    status: statusLabels[idea.status][context.language],
  }),
});
