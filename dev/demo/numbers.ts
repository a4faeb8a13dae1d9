import { importFile } from '@belfry/core/imports/staffApi';
import type { Demo } from './demo';

const NUMBERS = `Name;Phone;Category;Note
Ambulance (SAMU);15;;
Police;17;;
Fire brigade;18;;
All emergencies;112;;From any phone, in any language
Emergencies by text message;114;;For deaf and hard-of-hearing people
Front desk;01 99 00 10 00;Town hall;Monday to Friday, 8:30 to 17:00
Municipal police;01 99 00 10 17;Town hall;Every day, 7:00 to 20:00
Social services;01 99 00 10 40;Town hall;
Night and weekend doctor;01 99 00 20 15;Health;From 20:00, and all weekend
Aure Valley hospital;01 99 00 20 00;Health;
Water leaks;01 99 00 30 01;Water and power;Day and night
Power cuts;01 99 00 30 02;Water and power;Day and night`;

export async function fillNumbers({ staff }: Demo): Promise<void> {
  await staff.call(importFile, {
    params: { featureKey: 'numbers' },
    file: new File([NUMBERS], 'numbers.csv'),
  });
}
