import { endAllSessions, endSession, getMe, requestCode, verifyCode } from '@belfry/core/auth/api';
import { after, DAY, MINUTE } from '@belfry/core/time/days';
import { testLogins } from '@belfry/dev/logins';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const email = 'camille@home.example';

async function codeFor(town, address = email) {
  await town.guest().call(requestCode, { body: { email: address } });
  return (await town.mailsTo(address.trim().toLowerCase())).at(-1).text.match(/\d{6}/)[0];
}
const verify = (town, code, address = email) =>
  town.guest().attempt(verifyCode, { body: { email: address, code } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('a new address becomes a parent, whatever its case and spaces', async ({ town }) => {
  const { body } = await verify(
    town,
    await codeFor(town, '  Camille@HOME.example '),
    'CAMILLE@home.example ',
  );
  expect(body).toMatchObject({ role: 'parent', user: { email } });
  expect(await town.guest({ Authorization: `Bearer ${body.token}` }).call(getMe)).toMatchObject({ email });
});

test('a code works once, even when it is tried twice at the same moment', async ({ town }) => {
  const code = await codeFor(town);
  const replies = await Promise.all([verify(town, code), verify(town, code), verify(town, code)]);
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400, 400]);
});

test.for([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code answers %i', async ([tries, status], { town }) => {
  const code = await codeFor(town);
  await Promise.all(Array.from({ length: tries }, () => verify(town, otherThan(code))));
  expect((await verify(town, code)).status).toBe(status);
});

test('a code lasts ten minutes', async ({ town }) => {
  const code = await codeFor(town);
  await town.setTime(after(new Date(), 10 * MINUTE));
  expect((await verify(town, code)).body.error).toMatchObject({
    code: 'wrong_code',
    fields: { code: expect.any(String) },
  });
});

test('neither a code nor a token is stored as it is', async ({ town }) => {
  const code = await codeFor(town);
  const { token } = await town.guest().call(verifyCode, { body: { email, code }, idempotencyKey: 'once' });
  const { dump } = await town.db.one(`select database_to_xml(true, true, '')::text as dump`);
  expect(dump).toContain(email);
  expect(dump).not.toContain(token);
  expect(dump).not.toMatch(new RegExp(`[^.\\w]${code}\\b`));
});

test('asking is limited, and answers alike for known and unknown addresses', async ({ town }) => {
  const answersFor = async (address) => {
    const answers = [];
    for (let count = 0; count < 6; count += 1) {
      const { status, body } = await town.guest().attempt(requestCode, { body: { email: address } });
      answers.push({ status, body });
    }
    return answers;
  };
  const known = await answersFor(testLogins.staff);
  expect(known.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 429]);
  expect(await answersFor('nobody@home.example')).toEqual(known);
});

test('a session ends by signing out here, by signing out everywhere, or with time', async ({ town }) => {
  const [phone, tablet, laptop] = [
    await town.signedIn('parent'),
    await town.signedIn('parent'),
    await town.signedIn('parent'),
  ];
  await phone.call(endSession);
  expect((await phone.attempt(getMe)).status).toBe(401);
  await tablet.call(endAllSessions);
  expect((await laptop.attempt(getMe)).status).toBe(401);

  const [parent, clerk] = [await town.signedIn('parent'), await town.signedIn('staff')];
  await town.setTime(after(new Date(), 15 * DAY));
  expect([(await parent.attempt(getMe)).status, (await clerk.attempt(getMe)).status]).toEqual([200, 401]);
  await town.runJob('forget-expired-sign-ins');
  await town.db.run(`update users set role = 'parent'`);
  expect([(await parent.attempt(getMe)).status, (await clerk.attempt(getMe)).status]).toEqual([200, 401]);
  await town.setTime(after(new Date(), 91 * DAY));
  expect((await parent.attempt(getMe)).status).toBe(401);
});
