import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done, page, wholeListQuery } from '../api/shapes';
import { user } from '../auth/api';
import { email, idParams, line } from '../validation/fields';

/** What a staff member can choose to be mailed about. */
export const staffMailTopics = ['messages', 'reports', 'defibrillators', 'requests'] as const;
export type StaffMailTopic = (typeof staffMailTopics)[number];
const mailTopics = z.array(z.enum(staffMailTopics)).max(staffMailTopics.length);

export const colleague = user.extend({ mailTopics });
export type Colleague = z.infer<typeof colleague>;

const colleagueChoices = z.object({
  displayName: line(0, 80).default(''),
  mailTopics: mailTopics.default([]),
});
export type ColleagueChoices = z.infer<typeof colleagueChoices>;

const team = { access: 'staff', feature: null } as const;

export const listTeam = endpoint({
  ...team,
  method: 'get',
  path: '/staff/team',
  summary: 'The staff accounts',
  query: wholeListQuery,
  response: page(colleague),
});

export const getColleague = endpoint({
  ...team,
  method: 'get',
  path: '/staff/team/{id}',
  summary: 'A staff account',
  params: idParams,
  response: colleague,
});

export const addColleague = endpoint({
  ...team,
  method: 'post',
  path: '/staff/team',
  summary: 'Give an address the staff role',
  body: colleagueChoices.extend({ email }),
  response: colleague,
});

export const updateColleague = endpoint({
  ...team,
  method: 'put',
  path: '/staff/team/{id}',
  summary: "Change a colleague's name and what they are mailed about",
  params: idParams,
  body: colleagueChoices,
  response: colleague,
});

export const removeColleague = endpoint({
  ...team,
  method: 'delete',
  path: '/staff/team/{id}',
  summary: 'Take the staff role away, unless nobody else has it',
  params: idParams,
  response: done,
});
