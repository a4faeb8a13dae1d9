import { getMe } from '@belfry/core/auth/api';
import { followUp, rateAnswer, sendMessage } from '@belfry/core/officials/api';
import * as api from '@belfry/core/officials/inboxApi';
import {
  exportFigures,
  getFigures,
  listBlockedSenders,
  savedAnswers,
  unblockSender,
} from '@belfry/core/officials/staffApi';
import { addColleague } from '@belfry/core/team/api';
import { addOfficial, lastMailTo, MESSAGE, replyByMail, TAREK, writeTo } from '@belfry/dev/testing/messages';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

test('the views, the filter by official, the counts and the search each find their conversations', async ({
  town,
}) => {
  const { staff } = town;
  const [ines, tarek] = [await addOfficial(town), await addOfficial(town, { ...TAREK, email: null })];
  await town.setTime('2031-01-06T09:00:00Z');
  const late = await writeTo(town, ines);
  await town.setTime('2031-01-21T09:00:00Z');
  const mine = await writeTo(town, tarek, {
    subject: 'Éclairage du cœur de ville',
    replyEmail: 'r.keller@home.example',
  });
  const answered = await writeTo(town, tarek);
  await staff.call(api.assignMessage, { ...mine, body: { assigneeId: (await staff.call(getMe)).id } });
  await staff.call(api.answerMessage, { ...answered, body: { body: 'Les potelets de l’école arrivent.' } });

  for (const [query, expected] of [
    [{}, [answered, mine, late]],
    [{ view: 'to_answer' }, [late, mine]],
    [{ view: 'mine' }, [mine]],
    [{ view: 'late' }, [late]],
    [{ officialId: tarek.id }, [answered, mine]],
    [{ q: 'COEUR eclairage' }, [mine]],
    [{ q: 'r.keller@home.example' }, [mine]],
    [{ q: late.ref }, [late]],
    [{ q: 'potelet ecole' }, [answered]],
    [{ q: 'barrier', view: 'late' }, [late]],
    [{ q: `') & !:* \\` }, []],
  ]) {
    const { items } = await staff.call(api.listInbox, { query });
    expect(
      items.map(({ ref }) => ref),
      JSON.stringify(query),
    ).toEqual(expected.map(({ ref }) => ref));
  }
  expect(await staff.call(api.getInboxCounts)).toEqual({ toAnswer: 2, mine: 1, late: 1, held: 0 });
  expect(await mine.asStaff()).toMatchObject({ officialHasAddress: false, status: 'received' });
  const { nextCursor: cursor } = await staff.call(api.listInbox, { query: { view: 'to_answer', limit: 1 } });
  expect((await staff.call(api.listInbox, { query: { view: 'to_answer', cursor } })).items).toMatchObject([
    { id: mine.id },
  ]);

  await town.db.run(
    `with older as (
       insert into conversations (ref, official_id, handling, subject, reply_email, language, due_on, created_at, updated_at)
       select n, $1, 'team', '', '', 'en', '2030-01-15', '2030-01-01', '2030-01-01' from generate_series(1, 2000) as n
       returning id
     )
     insert into conversation_words select id, 'potelets' from older`,
    [ines.id],
  );
  const common = await staff.call(api.listInbox, { query: { q: 'potelet', limit: 2 } });
  expect(common.items).toMatchObject([{ id: answered.id }, { dueOn: '2030-01-15' }]);
});

test('an answer to a conversation that changed meanwhile is stopped, and its draft is kept', async ({
  town,
}) => {
  const sent = await writeTo(town, await addOfficial(town));
  const saved = await town.staff.call(savedAnswers.create, {
    body: { title: 'Works', body: 'It is on the list.' },
  });
  const { version } = await sent.asStaff();
  await town.staff.call(api.saveDraft, { ...sent, body: saved });
  await sent.resident.call(followUp, { ...sent, body: { body: 'It has been mended.' } });
  const stopped = await town.staff.attempt(api.answerMessage, { ...sent, body: { ...saved, version } });
  expect([stopped.status, stopped.body.error.code]).toEqual([409, 'conversation_changed']);

  const fresh = await sent.asStaff();
  expect(fresh).toMatchObject({ draft: saved.body, answered: false });
  expect(
    (await (await town.signedIn('staff', 'noor@town.example')).call(api.getConversation, sent)).draft,
  ).toBe('');
  const file = await town.staff.call(api.uploadStaffAttachment, { file: new File(['%PDF-1.4'], 'plan.pdf') });
  await town.staff.call(api.answerMessage, {
    ...sent,
    body: { ...saved, version: fresh.version, attachmentIds: [file.id] },
  });
  const answered = await sent.asStaff();
  expect(answered).toMatchObject({ draft: '', answered: true });
  expect((await town.staff.fetch(answered.entries[2].attachments[0].url)).status).toBe(200);
});

test("the trail tells who read and did what, and the resident sees neither notes nor clerks' names", async ({
  town,
}) => {
  const noor = await town.staff.call(addColleague, {
    body: { email: 'noor@town.example', displayName: 'Noor', mailTopics: ['messages'] },
  });
  const sent = await writeTo(town, await addOfficial(town));
  expect((await lastMailTo(town, noor.email)).text).toContain(`/staff/messages/${sent.id}`);
  await sent.asStaff();
  await town.staff.call(api.assignMessage, { ...sent, body: { assigneeId: noor.id } });
  await town.staff.call(api.markAnsweredByPhone, { ...sent, body: { note: 'She was cross.' } });
  await town.staff.call(api.closeMessage, sent);

  const actorName = 'clerk@town.example';
  expect((await sent.asStaff()).trail).toMatchObject([
    { kind: 'passed_on', targetName: 'Inès Carvalho' },
    { kind: 'read', actorName },
    { kind: 'assigned', actorName, targetName: 'Noor' },
    ...['noted', 'answered_by_phone', 'closed'].map((kind) => ({ kind, actorName })),
  ]);
  const seen = await sent.asResident();
  expect(seen).toMatchObject({
    status: 'closed',
    answered: true,
    entries: [{ kind: 'message' }, { kind: 'phone' }],
  });
  expect(JSON.stringify([seen, await town.mailsTo(MESSAGE.replyEmail)])).not.toMatch(/was cross|clerk@/);
});

test('abuse blocks the device, and the address only if it is confirmed, until staff lift it', async ({
  town,
}) => {
  const official = await addOfficial(town);
  const canWrite = async (device) =>
    (await device.attempt(sendMessage, { params: official, body: MESSAGE })).status === 200;
  const impostor = await writeTo(town, official);
  await town.staff.call(api.markAbuse, impostor);
  expect(await canWrite(impostor.resident)).toBe(false);

  const earlier = await writeTo(town, official);
  await earlier.confirm();
  const mail = await lastMailTo(town, MESSAGE.replyEmail);
  const abusive = await writeTo(town, official, {}, earlier.resident);
  await town.staff.call(api.markAbuse, abusive);
  expect(await canWrite(town.guest())).toBe(false);
  expect((await earlier.resident.attempt(followUp, { ...earlier, body: { body: 'Again' } })).status).toBe(
    403,
  );
  expect(await replyByMail(town, mail, 'Again')).toBe('refused');

  expect((await town.staff.call(listBlockedSenders)).items).toMatchObject([
    { ref: abusive.ref },
    { ref: impostor.ref },
  ]);
  await town.staff.call(unblockSender, abusive);
  expect(await canWrite(abusive.resident)).toBe(true);
});

test('the figures give each official their share answered, median time and share found helpful', async ({
  town,
}) => {
  const ines = await addOfficial(town);
  await addOfficial(town, { ...TAREK, name: '=Tarek' });
  await town.setTime('2031-01-06T09:00:00Z');
  const messages = await Promise.all(Array.from({ length: 5 }, () => writeTo(town, ines)));
  await town.staff.call(api.markAbuse, messages[4]);
  for (const [index, time] of ['06T11', '06T19', '09T09'].entries()) {
    await town.setTime(`2031-01-${time}:00:00Z`);
    await town.staff.call(api.answerMessage, { ...messages[index], body: { body: 'Done.' } });
    await messages[index].resident.call(rateAnswer, { ...messages[index], body: { helpful: index > 0 } });
  }
  expect(
    (await town.staff.call(getFigures, { query: { from: '2031-01-06', to: '2031-01-06' } })).items,
  ).toMatchObject([
    { received: 4, answeredPercent: 75, medianHours: 10, helpfulPercent: 67 },
    { received: 0, answeredPercent: null, medianHours: null, helpfulPercent: null },
  ]);
  expect((await town.staff.call(getFigures, { query: { from: '2031-01-07' } })).items[0].received).toBe(0);
  const csv = String(await town.staff.call(exportFigures));
  expect(csv.split('\r\n').slice(1, 3)).toEqual(['Inès Carvalho,4,75,10,67', "'=Tarek,0,,,"]);
});
