import { getInfoPage, listInfoPages, type InfoPage } from '@belfry/core/town-info/api';
import type { Query } from '@/components/QueryView';
import { useApi, useApiWhole } from '@/hooks/useApi';
import { orListed } from '@/services/orListed';

export const useInfoPages = (enabled = true): Query<InfoPage[]> =>
  useApiWhole(listInfoPages, {}, { enabled });

export const useInfoPage = (id: string): Query<InfoPage> =>
  orListed(useApi(getInfoPage, { params: { id } }), [useInfoPages(false)], id);
