import { csvExporter, onTownClocks } from '../imports/exporter';
import { column } from '../imports/table/columns';
import { allNews } from './queries';

export const newsExporter = csvExporter({
  feature: 'news',
  columns: {
    publishedAt: column('Published on', 'Publiée le'),
    title: column('Title', 'Titre'),
    body: column('Text', 'Texte'),
  },
  items: ({ db }) => allNews(db),
  cells: (item, context) => ({
    publishedAt: onTownClocks(item.publishedAt, context),
  }),
});
