import { getNewsItem, listNews, type NewsItem } from '@belfry/core/news/api';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Query } from '@/components/QueryView';
import { useApi, useApiPages } from '@/hooks/useApi';
import { orListed } from '@/services/orListed';
import { services } from '@/services/services';
import { shareLink } from '@/services/shareLink';

export const useNews = (enabled = true): UseInfiniteQueryResult<NewsItem[]> =>
  useApiPages(listNews, {}, { enabled });

export const useNewsItem = (id: string): Query<NewsItem> =>
  orListed(useApi(getNewsItem, { params: { id } }), [useNews(false)], id);

/** The link opens the item in the app where it is installed, and in a browser elsewhere. */
export const shareNewsItem = ({ id, title }: NewsItem): Promise<void> =>
  shareLink(title, `${services().serverUrl}/news/${id}`);
