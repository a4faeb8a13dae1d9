import { testProcessorContract } from './contract';
import { createFakeProcessor } from './fakeProcessor';
import { testCards } from './testCards';

testProcessorContract((webhookUrl) => {
  const processor = createFakeProcessor(webhookUrl);
  return { processor, pay: (clientSecret, card) => processor.pay(clientSecret, testCards[card]) };
});
