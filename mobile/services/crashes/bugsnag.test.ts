import Bugsnag from '@bugsnag/expo';
import { waitFor } from '@testing-library/react-native';
import { createCrashReporter } from './bugsnag';

const delivery = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response());
const reportCrash = createCrashReporter('0'.repeat(32));

/** The event as the library posts it. */
async function posted(crash) {
  delivery.mockClear();
  crash();
  await waitFor(() => expect(delivery).toHaveBeenCalled());
  return JSON.parse(delivery.mock.lastCall[1].body).events[0];
}

test('a report gives the class of the error and where it was thrown, and identifies nobody', async () => {
  const { exceptions, user, device } = await posted(() => reportCrash(new RangeError('Too far')));
  expect(exceptions).toMatchObject([{ errorClass: 'RangeError', message: '' }]);
  expect(exceptions[0].stacktrace[0].file).toContain('bugsnag.test.ts');
  expect([user.id, device.id]).toEqual([undefined, undefined]);
});

test.each([
  ['a message', () => reportCrash(new Error('Cannot read "Camille"'))],
  ['a message whose lines look like a stack', () => reportCrash(new Error('We meet\nat Camille’s, 8:20'))],
  ['a cause', () => reportCrash(new Error('', { cause: { name: 'Camille' } }))],
  ['a thrown object', () => reportCrash({ body: 'Camille' })],
  [
    'a breadcrumb, the context or any metadata',
    () => {
      Bugsnag.leaveBreadcrumb('Camille');
      Bugsnag.setContext('/answer/Camille');
      Bugsnag.addMetadata('promise rejection tracking', 'non-error parameter', { body: 'Camille' });
      reportCrash(new Error());
    },
  ],
])('what a resident wrote does not leave in %s', async (_where, crash) => {
  expect(JSON.stringify(await posted(crash))).not.toContain('Camille');
});
