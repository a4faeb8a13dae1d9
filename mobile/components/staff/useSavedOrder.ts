import type { Endpoint } from '@belfry/core/api/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { send } from '@/services/api';
import { refreshAll } from '@/services/queryClient';
import { showFailure } from '@/services/toast';
import type { DragItem, DragListProps } from '../DragList';

/** The props of a DragList that saves each move. It shows the new order while that is on its way to the server. */
export function useSavedOrder(
  endpoint: Endpoint & { body: z.ZodType<{ ids: string[] }> },
  saved: readonly DragItem[],
): Pick<DragListProps, 'items' | 'onReorder'> {
  const [wanted, setWanted] = useState<string[]>([]);
  const { mutate } = useMutation({
    // Quick moves must reach the server in the order that they were made.
    scope: { id: endpoint.path },
    mutationFn: (ids: string[]) => send(endpoint, { body: { ids } }),
    onError(error) {
      showFailure(error);
      setWanted([]);
    },
    onSettled: () => void refreshAll(),
  });
  return {
    items: [...saved].sort((one, other) => wanted.indexOf(one.key) - wanted.indexOf(other.key)),
    onReorder(ids) {
      setWanted(ids);
      mutate(ids);
    },
  };
}
