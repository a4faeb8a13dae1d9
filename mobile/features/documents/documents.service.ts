import type { Page } from '@belfry/core/api/shapes';
import { listDocuments, listDocumentYears, type TownDocument } from '@belfry/core/documents/api';
import type { DocumentsKey } from '@belfry/core/documents/shelves';
import { clipped } from '@belfry/core/text/clipped';
import { matchesSearch } from '@belfry/core/text/search';
import { daysBetween } from '@belfry/core/time/days';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi, useApiPages } from '@/hooks/useApi';
import { useOnline } from '@/hooks/useOnline';
import { downloadOnce } from '@/services/files/download';
import { openLink } from '@/services/links';
import { queryClient } from '@/services/queryClient';

export const useDocumentYears = (feature: DocumentsKey): number[] =>
  useApi(listDocumentYears, { params: { feature } }).data?.years ?? [];

/** The list as far as it was scrolled, then the older documents that a year or a search brought. */
function withOlderSeen(feature: DocumentsKey, latest: readonly TownDocument[]): TownDocument[] {
  const reached = latest.at(-1)?.day ?? '';
  const older = queryClient
    .getQueriesData<InfiniteData<Page<TownDocument>>>({
      queryKey: [listDocuments.path, 'pages', { feature }],
    })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
    .filter(({ day }) => day <= reached)
    .sort((one, other) => daysBetween(one.day, other.day));
  return [...new Map([...latest, ...older].map((document) => [document.id, document])).values()];
}

/** The server searches the whole archive. Offline, the search is of what this device has seen. */
export function useDocuments(
  feature: DocumentsKey,
  q: string,
  year: number | undefined,
): { query: UseInfiniteQueryResult<TownDocument[]>; documents: TownDocument[] } {
  const online = useOnline();
  const query = useApiPages(
    listDocuments,
    { params: { feature }, query: online ? { q, year } : { q: '' } },
    { keepPrevious: true },
  );
  const matches = ({ day, title, reference }: TownDocument): boolean =>
    day.startsWith(String(year ?? '')) && matchesSearch(q, [title, reference]);
  const listed = query.data ?? [];
  if (online) return { query, documents: listed };
  return { query, documents: (query.hasNextPage ? withOlderSeen(feature, listed) : listed).filter(matches) };
}

const LONGEST_FILE_NAME = 80;

export async function openDocument({ title, fileUrl, link }: TownDocument): Promise<void> {
  if (fileUrl) await downloadOnce(fileUrl, `${clipped(title, LONGEST_FILE_NAME)}.pdf`);
  else if (link) openLink(link);
}
