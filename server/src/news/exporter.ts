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
  rows: async (context) =>
    (await allNews(context.db)).map((item) => ({
      ...item,
      publishedAt: onTownClocks(item.publishedAt, context),
    })),
});
