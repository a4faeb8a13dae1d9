import type { Endpoint, ResponseOf } from '@belfry/core/api/endpoint';
import type { RequestInput } from '@/services/api';
import { confirm, type Question } from '@/store/confirmStore';
import { useApiAction, type ActionOptions } from './useApi';

/** The props of a button that asks before it writes. */
export function useConfirmedAction<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
  question: Question,
  options?: ActionOptions<ResponseOf<E>>,
): { busy: boolean; onPress(): void } {
  const { isPending, mutate } = useApiAction(endpoint, options);
  return { busy: isPending, onPress: () => void confirm(question).then((yes) => yes && mutate(input)) };
}
