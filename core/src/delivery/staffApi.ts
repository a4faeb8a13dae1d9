import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { instant } from '../validation/fields';

const failure = z.object({
  /** Mails, or notifications. None when the latest notification left but missed some phones. */
  waiting: z.number().int(),
  /** When the oldest of them was queued; with none, when it failed. */
  since: instant,
  /** For the operator, such as ESOCKET or HTTP 503. */
  error: z.string(),
});
export type DeliveryFailure = z.infer<typeof failure>;

export const getDeliveryFailures = endpoint({
  method: 'get',
  path: '/staff/delivery',
  summary: 'What holds up mail and push. Each is null while it works.',
  access: 'staff',
  feature: null,
  response: z.object({ mail: failure.nullable(), push: failure.nullable() }),
});
