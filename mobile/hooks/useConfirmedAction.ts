import type { Endpoint } from '@belfry/core/api/endpoint';
import type { RequestInput } from '@/services/api';
import { confirm, type Question } from '@/store/confirmStore';
import { useApiAction } from './useApi';

/** The props of a button that asks before it writes. */
export function useConfirmedAction<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
  question: Question,
): { busy: boolean; onPress(): void } {
  const { isPending, mutate } = useApiAction(endpoint);
  return { busy: isPending, onPress: () => void confirm(question).then((yes) => yes && mutate(input)) };
}
