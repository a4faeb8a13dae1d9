import { getMe } from '@belfry/core/auth/api';
import { getWorkload } from '@belfry/core/config/staffApi';
import {
  cancelMyRequest,
  getMyRequest,
  listMyRequests,
  listOffers,
  listTakenTimes,
  sendRequest,
} from '@belfry/core/requests/api';
import { decideRequest, getRequest, listRequests, staffOffers } from '@belfry/core/requests/staffApi';
import { updateColleague } from '@belfry/core/team/api';
import { testLogins } from '@belfry/dev/logins';
import { eraseMyData } from '@belfry/core/privacy/api';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const sender = { name: 'Camille Roy', email: 'camille@home.example', note: 'For my daughter' };
const at = (hour) => `2031-03-08T${hour}:00:00.000Z`;
const hire = (from, to) => ({ ...sender, startsAt: at(from), endsAt: at(to) });

async function offered(town, feature, body) {
  await town.setTime('2031-03-01T09:00:00Z');
  await town.setFeature(feature, 'on');
  const params = {
    feature,
    id: (await town.staff.call(staffOffers.create, { params: { feature }, body })).id,
  };
  return {
    params,
    ask: (request, device = town.guest()) => device.call(sendRequest, { params, body: request }),
    decide: ({ id }, decision = { status: 'accepted' }) =>
      town.staff.attempt(decideRequest, { params: { feature, id }, body: decision }),
    read: ({ id }) => town.staff.call(getRequest, { params: { feature, id } }),
    taken: async () => (await town.guest().call(listTakenTimes, { params })).items,
  };
}
const hall = (town) => offered(town, 'rooms', { name: 'Village hall', capacity: 80 });

test('staff fix an appointment, and the resident hears in the app and by a mail without their own words', async ({
  town,
}) => {
  const { ask, decide } = await offered(town, 'appointments', {
    name: 'Passeport',
    instructions: 'Une photo',
  });
  await town.staff.call(updateColleague, {
    params: await town.staff.call(getMe),
    body: { mailTopics: ['requests'] },
  });
  const phone = town.guest({ 'Accept-Language': 'fr' });
  const request = await ask({ ...sender, startsAt: at(10), otherTimes: [null, at(14)] }, phone);
  expect((await town.mailsTo(testLogins.staff))[0].subject).toBe('New request A-2031-0001: Passeport');
  expect((await town.staff.call(getWorkload)).waiting).toMatchObject({ appointments: 1, rooms: 0 });
  expect((await phone.call(listMyRequests)).items).toMatchObject([
    { status: 'pending', otherTimes: [at(14)] },
  ]);

  await decide(request, { status: 'accepted', startsAt: at(14), answer: 'Guichet 2' });
  expect(await phone.call(getMyRequest, { params: request })).toMatchObject({
    status: 'accepted',
    startsAt: at(14),
  });
  expect((await decide(request, { status: 'declined', answer: 'Non' })).body.error.code).toBe(
    'request_closed',
  );
  const [mail, ...others] = await town.mailsTo(sender.email);
  expect(others).toEqual([]);
  expect(mail.subject).toBe('Votre demande est acceptée · A-2031-0001');
  expect(mail.text).toMatch(/samedi 8 mars 2031, 15:00.*Guichet 2.*Une photo/s);
  expect(mail.text).not.toMatch(/Camille|daughter/);
  expect(await town.db.rows(`select link from notifications`)).toEqual([
    { link: `/my-requests/${request.id}` },
  ]);
});

test('of overlapping hall requests accepted at the same moment, exactly one is', async ({ town }) => {
  const { params, ask, decide, read, taken } = await hall(town);
  const requests = await Promise.all([10, 11, 12, 13, 14].map((from) => ask(hire(from, 18))));
  const replies = await Promise.all(requests.map((request) => decide(request)));
  expect(replies.map(({ body }) => body.error?.code).sort()).toEqual([
    ...Array(4).fill('already_taken'),
    undefined,
  ]);
  const [winner, loser] = [200, 409].map(
    (status) => requests[replies.findIndex((reply) => reply.status === status)],
  );
  expect((await read(loser)).clashesWith).toBe(winner.ref);

  expect((await decide(await ask(hire(18, 20)))).status).toBe(200);
  await decide(winner, { status: 'cancelled', answer: 'The roof leaks.' });
  expect(await taken()).toEqual([{ startsAt: at(18), endsAt: at(20) }]);
  expect((await decide(loser)).status).toBe(200);
  const listed = async (query) => (await town.staff.call(listRequests, { params, query })).items.length;
  expect([
    await listed({ filter: 'upcoming' }),
    await listed({ filter: 'toAnswer' }),
    await listed({ q: 'village' }),
  ]).toEqual([2, 3, 6]);
});

test('a time that is past or taken, or too many people, is refused beside its field', async ({ town }) => {
  const { params, ask, decide } = await hall(town);
  await decide(await ask(hire(10, 12)));
  const refused = async (body) =>
    Object.keys((await town.guest().attempt(sendRequest, { params, body })).body.error.fields);
  expect(await refused(hire(11, 13))).toEqual(['startsAt']);
  expect(await refused({ ...hire(13, 15), endsAt: null })).toEqual(['endsAt']);
  expect(await refused({ ...hire(13, 15), attendees: 81 })).toEqual(['attendees']);

  const forgotten = await ask(hire(13, 15));
  expect(Object.keys((await decide(forgotten, { status: 'declined' })).body.error.fields)).toEqual([
    'answer',
  ]);
  await town.setTime(at(16));
  expect(await refused(hire(15, 19))).toEqual(['startsAt']);
  expect((await decide(forgotten)).body.error.message).toBe('This time has already passed.');
});

test('only its device reads or cancels a request, which it can with the feature off and the hall deleted', async ({
  town,
}) => {
  const { params, ask } = await hall(town);
  const [mine, other] = [town.guest(), town.guest()];
  const request = await ask(hire(10, 12), mine);
  expect((await other.call(listMyRequests)).items).toEqual([]);
  for (const endpoint of [getMyRequest, cancelMyRequest])
    expect((await other.attempt(endpoint, { params: request })).status).toBe(404);
  expect((await town.staff.attempt(staffOffers.remove, { params })).body.error.code).toBe(
    'has_open_requests',
  );

  await town.setFeature('rooms', 'off');
  await mine.call(cancelMyRequest, { params: request });
  await town.staff.call(staffOffers.remove, { params });
  expect((await mine.call(listMyRequests)).items).toMatchObject([
    { status: 'cancelled', cancelledBy: 'resident', offer: { name: 'Village hall' } },
  ]);
  await town.setFeature('rooms', 'on');
  expect((await mine.call(listOffers, { params })).items).toEqual([]);
});

test('an unanswered request is declined a week after the last time that it asked for, and its sender is told', async ({
  town,
}) => {
  const { ask, read } = await offered(town, 'appointments', { name: 'Passeport' });
  const requests = [
    // An appointment has no end, so a stray one is ignored.
    await ask({ ...sender, startsAt: at(11), endsAt: at(10) }, town.guest({ 'Accept-Language': 'fr' })),
    await ask({ ...sender, startsAt: at(11), otherTimes: ['2031-03-20T10:00:00Z'] }),
  ];
  async function statusesOn(day) {
    await town.setTime(day);
    await town.runJob('decline-unanswered-requests');
    return (await Promise.all(requests.map(read))).map(({ status }) => status);
  }

  expect(await statusesOn('2031-03-15')).toEqual(['pending', 'pending']);
  expect(await statusesOn('2031-03-16')).toEqual(['declined', 'pending']);
  expect(await town.mailsTo(sender.email)).toMatchObject([
    { text: expect.stringContaining('pas pu répondre') },
  ]);
  expect(await statusesOn('2031-03-28')).toEqual(['declined', 'declined']);
});

test('a request is anonymised once it has been closed for the retention period, or when its device asks', async ({
  town,
}) => {
  const { ask, decide, read, taken } = await hall(town);
  const phone = town.guest();
  const requests = [
    await ask(hire(10, 11)),
    await ask(hire(12, 13)),
    await ask(hire(14, 15)),
    await ask(hire(16, 17), phone),
  ];
  const [, accepted, declined, erased] = requests;
  await Promise.all([
    decide(accepted),
    decide(erased),
    decide(declined, { status: 'declined', answer: 'Sorry, Ms Roy' }),
  ]);

  await phone.call(eraseMyData);
  expect(await read(erased)).toMatchObject({ status: 'cancelled', name: null });
  expect(await taken()).toEqual([{ startsAt: at(12), endsAt: at(13) }]);

  async function stillNamedOn(day) {
    await town.setTime(day);
    await town.runJob('anonymise-closed-requests');
    return (await Promise.all(requests.map(read))).filter(({ name }) => name).map(({ status }) => status);
  }
  expect(await stillNamedOn('2033-02-28')).toEqual(['pending', 'accepted', 'declined']);
  expect(await stillNamedOn('2033-03-02')).toEqual(['pending', 'accepted']);
  expect(await stillNamedOn('2033-03-09')).toEqual(['pending']);
  expect(JSON.stringify(await read(declined))).not.toMatch(/Roy|camille|daughter/);
});

test('erasure goes through when a request was declined by a process whose clock is ahead', async ({
  town,
}) => {
  const { ask, decide, read } = await hall(town);
  const phone = town.guest();
  const request = await ask(hire(10, 11), phone);
  await decide(request, { status: 'declined', answer: 'Sorry.' });
  await town.setTime('2031-03-01T08:59:00Z');
  await phone.call(eraseMyData);
  expect(await read(request)).toMatchObject({ status: 'declined', name: null });
});
