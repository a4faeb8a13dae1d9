import { endpoint } from '../api/endpoint';
import { done } from '../api/shapes';

export const paymentWebhook = endpoint({
  method: 'post',
  path: '/payments/webhook',
  summary: "The processor's signed word on a payment, in the processor's own format",
  access: 'secret',
  feature: 'family',
  response: done,
});
