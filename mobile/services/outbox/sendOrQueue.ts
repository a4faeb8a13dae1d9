import { pathOf, type Endpoint, type InputOf, type ResponseOf } from '@belfry/core/api/endpoint';
import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import { onlineManager } from '@tanstack/react-query';
import { readDraft, writeDraft } from '@/store/draftStore';
import type { Attachment } from './attachments';
import { deliver } from './deliver';
import { addItem, removeItem } from './outboxStore';

interface Submission<E extends Endpoint> {
  params?: Record<string, string>;
  body: InputOf<E, 'body'> & object;
  /** The one that `useApiForm` gives. */
  idempotencyKey: string;
  /** Names it while it waits. */
  title: string;
  upload?: { endpoint: Endpoint; field: keyof InputOf<E, 'body'> & string; files: readonly Attachment[] };
  /** The form's address and the key of its saved draft, which is where Edit puts it back. */
  form: { href: string; draftKey: string };
}

/**
 * Sends a resident's form through the queue. Gives the server's answer, or null when the item has to wait.
 * A refusal is thrown and leaves nothing queued, since its sender still has the form open.
 */
export async function sendOrQueue<E extends Endpoint & { feature: FeatureKey }>(
  endpoint: E,
  { params, body, idempotencyKey: id, title, upload, form }: Submission<E>,
): Promise<ResponseOf<E> | null> {
  const draft = { key: form.draftKey, saved: true };
  const values = readDraft(draft);
  await addItem({
    id,
    feature: endpoint.feature,
    title,
    createdAt: new Date().toISOString(),
    path: pathOf(endpoint, params),
    body,
    upload: upload && { path: pathOf(upload.endpoint, params), field: upload.field, files: upload.files },
    uploadedIds: [],
    form: { ...form, values },
    state: 'waiting',
  });
  // Were the app closed during the send, a draft left behind would invite a second one.
  writeDraft(draft, undefined);
  if (!onlineManager.isOnline()) return null;

  const outcome = await deliver(id);
  if (outcome.is !== 'refused') return outcome.is === 'sent' ? (outcome.answer as ResponseOf<E>) : null;
  writeDraft(draft, values);
  removeItem(id);
  throw outcome.error;
}
