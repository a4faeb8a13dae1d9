import { describeValues } from '@belfry/core/attributes/describe';
import type { Notice } from '@belfry/core/notices/api';
import { kindOf, type NoticeFeature } from '@belfry/core/notices/kinds';
import { csvExporter, type Exporter } from '../imports/exporter';
import { positionColumns, usualColumns } from '../imports/table/columns';
import { allNotices } from './queries';

export function noticesExporter(feature: NoticeFeature): Exporter {
  const { labels, parts, attributes } = kindOf(feature);
  return csvExporter<string, Notice>({
    feature,
    columns: {
      title: { label: labels.title },
      place: { label: labels.place },
      startsOn: { label: labels.startsOn },
      endsOn: { label: labels.endsOn },
      ...attributes,
      body: usualColumns.description,
      ...(parts.includes('position') && { lat: positionColumns.lat, lng: positionColumns.lng }),
      ...(parts.includes('contact') && { email: usualColumns.email, link: usualColumns.website }),
    },
    items: ({ db }) => allNotices(db, feature),
    cells(notice, { language }) {
      const described = describeValues(attributes, notice.attributes, language);
      const wordsOf = (key: string): string[] | undefined =>
        described.find((value) => value.key === key)?.words;
      return Object.fromEntries(Object.keys(attributes).map((key) => [key, wordsOf(key)]));
    },
  });
}
