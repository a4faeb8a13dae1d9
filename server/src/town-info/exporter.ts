import { csvExporter } from '../imports/exporter';
import { column, usualColumns } from '../imports/table/columns';
import { allInfoPages } from './queries';

export const infoPagesExporter = csvExporter({
  feature: 'town-info',
  columns: { title: column('Title', 'Titre'), body: column('Text', 'Texte'), phone: usualColumns.phone },
  items: ({ db }) => allInfoPages(db),
});
