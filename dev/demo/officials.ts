import { setTimeout as sleep } from 'node:timers/promises';
import { getMe } from '@belfry/core/auth/api';
import { getConfig } from '@belfry/core/config/api';
import { optionsOf } from '@belfry/core/config/featureSetting';
import { dueDateOf } from '@belfry/core/officials/dueDate';
import { rateAnswer, sendMessage, uploadAttachment } from '@belfry/core/officials/api';
import {
  addNote,
  answerMessage,
  assignMessage,
  markAbuse,
  transferMessage,
} from '@belfry/core/officials/inboxApi';
import { savedAnswers, staffOfficials } from '@belfry/core/officials/staffApi';
import type { InputOf } from '@belfry/core/api/endpoint';
import type { Demo } from './demo';
import { drawPicture } from './pictures';

type Council = Record<'mayor' | 'schools' | 'roads' | 'sport' | 'culture', string>;

async function fillCouncil(demo: Demo): Promise<Council> {
  const add = async (body: InputOf<typeof staffOfficials.create, 'body'>): Promise<string> =>
    (await demo.staff.call(staffOfficials.create, { body })).id;
  const mayor = await add({
    name: 'Hélène Marchais',
    role: 'Mayor',
    portfolio: 'Safety, staff',
    email: 'h.marchais@valmont.example',
    keywords: 'police, noise, market',
    meetsResidents: 'Wednesdays, 14–17, by appointment',
    firstContact: true,
  });
  const schools = await add({
    name: 'Inès Carvalho',
    role: 'First deputy',
    portfolio: 'Schools, childhood, canteen',
    email: 'i.carvalho@valmont.example',
    keywords: 'nursery, holiday club, school bus',
    neighbourhoods: ['Old Town'],
    meetsResidents: 'Saturdays, 10–12',
  });
  return {
    mayor,
    schools,
    roads: await add({
      name: 'Tarek Benali',
      role: 'Second deputy',
      portfolio: 'Roads, lighting',
      email: 't.benali@valmont.example',
      keywords: 'pavement, parking, bikes',
      neighbourhoods: ['Riverside'],
      awayUntil: demo.day(9),
      coverId: schools,
    }),
    sport: await add({
      name: 'Paul Ostrowski',
      role: 'Councillor',
      portfolio: 'Sport, associations',
      email: 'p.ostrowski@valmont.example',
      handling: 'personal',
      neighbourhoods: ['Les Prés'],
    }),
    culture: await add({ name: 'Aïssatou N’Diaye', role: 'Councillor', portfolio: 'Culture, library' }),
  };
}

/** Gives the mail to the official a moment to leave, or the trail would date that today. */
async function waitUntilPassedOn({ db }: Demo, id: string): Promise<void> {
  const underWay = `select from conversations where id = $1 and reader_email is not null and passed_on_at is null`;
  for (let tries = 0; tries < 50 && (await db.run(underWay, [id])); tries++) await sleep(30);
}

/** Moves a conversation so far into the past, and what it holds by then with it. */
async function age(demo: Demo, { id }: { id: string }, days: number): Promise<void> {
  await waitUntilPassedOn(demo, id);
  const { createdAt } = await demo.db.one<{ createdAt: string }>(
    `with entries as (update conversation_entries set created_at = created_at - $2::interval where conversation_id = $1),
     trail as (update conversation_trail set created_at = created_at - $2::interval where conversation_id = $1)
     update conversations set address_state = 'confirmed',
       created_at = created_at - $2::interval, updated_at = updated_at - $2::interval,
       passed_on_at = case when reader_email is not null then created_at - $2::interval end,
       answered_at = answered_at - $2::interval, first_answered_at = first_answered_at - $2::interval
     where id = $1 returning created_at`,
    [id, `${days} days`],
  );
  const { town, features } = await demo.staff.call(getConfig);
  const dueOn = dueDateOf(createdAt, optionsOf(features, 'officials').answerDays, town);
  await demo.db.run(`update conversations set due_on = $2 where id = $1`, [id, dueOn]);
}

export async function fillOfficials(demo: Demo): Promise<void> {
  const { staff, parent } = demo;
  const council = await fillCouncil(demo);
  const write = (
    to: keyof Council,
    replyEmail: string,
    subject: string,
    body: string,
    from = demo.guest(),
    attachmentIds: string[] = [],
  ): Promise<{ id: string }> =>
    from.call(sendMessage, {
      params: { id: council[to] },
      body: { replyEmail, subject, body, attachmentIds },
    });

  const noise = await write(
    'mayor',
    'j.fabre@example.org',
    'Noise from the market at 5 am',
    'The stalls are now set up before five on Saturdays. Could unloading start an hour later?',
  );
  await age(demo, noise, 18);

  const lamp = await write(
    'roads',
    'r.keller@example.org',
    'Street light out on rue des Tanneurs',
    'The lamp at number 14 has been dark for three weeks, and the pavement there is broken. My mother fell on Tuesday. When will it be mended?',
  );
  await age(demo, lamp, 12);
  await staff.call(assignMessage, { params: lamp, body: { assigneeId: (await staff.call(getMe)).id } });
  await staff.call(addNote, {
    params: lamp,
    body: { body: 'The works team has the part; they go on Monday.' },
  });

  const photo = await parent.call(uploadAttachment, { file: await drawPicture(4) });
  const crossing = await write(
    'schools',
    'camille@example.org',
    'Crossing in front of the school',
    'Cars park on the crossing at 8:20 and children step out between them. Could a barrier be put there?',
    parent,
    [photo.id],
  );
  await age(demo, crossing, 2);
  const posts =
    'We went to see it this morning, and you are right. Two posts go in during the next holidays; until then an officer will stand there.';
  await staff.call(answerMessage, { params: crossing, body: { body: posts } });
  await age(demo, crossing, 1);

  const reader = demo.guest();
  const library = await write(
    'culture',
    'm.aubert@example.org',
    'Library hours in summer',
    'Will the library stay open on Saturday afternoons in August?',
    reader,
  );
  await age(demo, library, 4);
  await staff.call(answerMessage, { params: library, body: { body: 'Yes, from 2 to 5 pm, all summer.' } });
  await reader.call(rateAnswer, { params: library, body: { helpful: true } });
  await age(demo, library, 20);

  const judo = await write(
    'sport',
    'camille@example.org',
    'A word about the judo club',
    'I would rather tell you in person what happened at last week’s training. When could we meet?',
    parent,
  );
  await write(
    'schools',
    's.morel@example.org',
    'Canteen places in September',
    'We move to Valmont this summer. Will there be places for our two children?',
    parent,
  );
  await write(
    'roads',
    'l.nguyen@example.org',
    'Bike racks at the station',
    'The racks are full by half past seven. Are more planned?',
  );
  await write(
    'mayor',
    'choir@example.org',
    'Hall for our choir',
    'We are now forty singers and have outgrown our room. Is a larger one free on Thursdays?',
  );

  await staff.call(transferMessage, { params: judo, body: { officialId: council.mayor } });
  const advert = await write(
    'mayor',
    'offers@example.org',
    'Cheap watches',
    'The best prices in the region, this week only.',
  );
  await staff.call(markAbuse, { params: advert });

  for (const body of [
    {
      title: 'Passed to the works team',
      body: 'Thank you for telling us. The works team has it on its list, and we will write again once it is done.',
    },
    {
      title: 'Not the town’s to decide',
      body: 'Thank you for your message. This is decided by the district council, to whom we suggest that you write.',
    },
  ])
    await staff.call(savedAnswers.create, { body });
}
