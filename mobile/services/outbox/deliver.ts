import { endpoint } from '@belfry/core/api/endpoint';
import { storedFile } from '@belfry/core/files/api';
import { MINUTE } from '@belfry/core/time/days';
import { z } from 'zod';
import { create } from 'zustand';
import { send } from '../api';
import { toApiError, type ApiError } from '../apiError';
import { openAttachment } from './attachments';
import { changeItem, queuedItems, removeItem, type QueuedItem } from './outboxStore';

const FIRST_DELAY = 5000;
const LONGEST_DELAY = 15 * MINUTE;
/** Refusals that mean "not now". */
const PASSING = ['feature_paused', 'rate_limited'];

const post = { method: 'post', summary: '', access: 'device', feature: null } as const;

export type Outcome =
  { is: 'sent'; answer: object } | { is: 'refused'; error: ApiError } | { is: 'waiting' | 'discarded' };

async function uploadFiles({ id, upload, uploadedIds }: QueuedItem): Promise<object> {
  if (!upload) return {};
  const ids = [...uploadedIds];
  for (const file of upload.files.slice(ids.length)) {
    const stored = await send(
      endpoint({ ...post, path: upload.path, response: storedFile.pick({ id: true }) }),
      {
        file: await openAttachment(file),
        idempotencyKey: `${id}.${ids.length}`,
      },
    );
    ids.push(stored.id);
    changeItem(id, { uploadedIds: [...ids] });
  }
  return { [upload.field]: ids };
}

function recordFailure({ id, putOff }: QueuedItem, error: ApiError): Outcome {
  if (error.kind === 'refused' && !PASSING.includes(error.code ?? '')) {
    changeItem(id, { state: 'refused', reason: Object.values(error.fields).join(' ') || error.message });
    return { is: 'refused', error };
  }
  const times = putOff?.times ?? 0;
  const until = Date.now() + Math.min(FIRST_DELAY * 2 ** times, LONGEST_DELAY);
  changeItem(
    id,
    error.kind === 'offline'
      ? { reason: undefined, putOff: undefined }
      : { reason: error.message, putOff: { times: times + 1, until } },
  );
  return { is: 'waiting' };
}

/** Whether each item is on its way right now, by its id. */
export const useUnderWay = create<Partial<Record<string, boolean>>>(() => ({}));

/** One try. Every request keeps its key from try to try, so the server stores it once even when its answer is lost. */
export async function deliver(id: string): Promise<Outcome> {
  const find = (): QueuedItem | undefined => queuedItems().find((item) => item.id === id);
  const item = find();
  if (!item) return { is: 'discarded' };
  if (useUnderWay.getState()[id]) return { is: 'waiting' };
  useUnderWay.setState({ [id]: true });
  try {
    const body = { ...item.body, ...(await uploadFiles(item)) };
    if (!find()) return { is: 'discarded' };
    const route = endpoint({ ...post, path: item.path, response: z.looseObject({}) });
    const answer = await send(route, { body, idempotencyKey: id });
    removeItem(id);
    return { is: 'sent', answer };
  } catch (cause) {
    return recordFailure(item, toApiError(cause));
  } finally {
    useUnderWay.setState({ [id]: false });
  }
}
