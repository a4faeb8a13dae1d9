import type { InputOf } from '@belfry/core/api/endpoint';
import { staffProcedures } from '@belfry/core/procedures/staffApi';
import type { Demo } from './demo';

const procedures: InputOf<typeof staffProcedures.create, 'body'>[] = [
  {
    title: 'Get or renew a passport',
    situation: 'papers',
    description: 'Start online, then come in person to give your fingerprints. Allow four to six weeks.',
    checklist:
      'Fill in the online form and note its number\nBuy the tax stamp\nA photo less than six months old\nProof of address\nYour old passport or identity card',
    place: 'Town hall, desk 2',
    url: 'https://passports.example/apply',
    byAppointment: true,
  },
  {
    title: 'Register a birth',
    situation: 'children',
    description: 'Within five days, at the town hall of the place of birth.',
    checklist: 'The midwife’s or doctor’s certificate\nBoth parents’ identity cards\nThe family record book',
    place: 'Town hall, desk 1',
  },
  {
    title: 'Enrol a child at school',
    situation: 'children',
    description: 'From March to June, for the following September.',
    checklist: 'The family record book\nProof of address\nThe vaccination record\nMeet the head teacher',
    place: 'Town hall, schools office',
  },
  {
    title: 'Reserve parking for a removal van',
    situation: 'moving',
    description: 'Ask at least ten days ahead. It is free, and we put the signs up for you.',
    checklist: 'The date and address\nThe length of the van',
  },
  {
    title: 'Put up a fence or a garden shed',
    situation: 'building',
    description: 'Small works need a declaration. With no answer in a month, you may start.',
    checklist: 'The declaration form\nA plan of the plot\nTwo photos of the site',
    byAppointment: true,
  },
  {
    title: 'Register to vote',
    situation: 'voting',
    description: 'Until the sixth Friday before an election.',
    checklist: 'An identity card or passport\nProof of address',
    url: 'https://elections.example/register',
  },
];

export async function fillProcedures({ staff }: Demo): Promise<void> {
  await Promise.all(procedures.map((body) => staff.call(staffProcedures.create, { body })));
}
