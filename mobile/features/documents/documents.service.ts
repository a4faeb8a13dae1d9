import { listDocuments, listDocumentYears, type TownDocument } from '@belfry/core/documents/api';
import type { DocumentsKey } from '@belfry/core/documents/shelves';
import { matchesSearch } from '@belfry/core/text/search';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi, useApiPages } from '@/hooks/useApi';
import { useOnline } from '@/hooks/useOnline';
import { download } from '@/services/download';
import { openLink } from '@/services/links';

export const useDocumentYears = (feature: DocumentsKey): number[] =>
  useApi(listDocumentYears, { params: { feature } }).data?.years ?? [];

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
  return { query, documents: query.data?.filter((document) => online || matches(document)) ?? [] };
}

const LONGEST_FILE_NAME = 80;

export async function openDocument({ title, fileUrl, link }: TownDocument): Promise<void> {
  if (fileUrl) await download(fileUrl, `${title.slice(0, LONGEST_FILE_NAME)}.pdf`);
  else if (link) openLink(link);
}
