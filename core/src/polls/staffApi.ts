import { z } from 'zod';
import { staffResource } from '../api/resource';
import { fold } from '../text/search';
import { instant, line, says } from '../validation/fields';
import { FEWEST_OPTIONS, MOST_OPTIONS, poll, pollResults } from './api';

const repeated = {
  en: 'This answer is already in the list.',
  fr: 'Cette réponse figure déjà dans la liste.',
};

export const pollInput = z
  .object({
    question: line(1, 300),
    options: z
      .array(z.object({ label: line(1, 200) }))
      .min(FEWEST_OPTIONS)
      .max(MOST_OPTIONS),
    maxChoices: z.number().int().min(1).max(MOST_OPTIONS),
    opensAt: instant,
    closesAt: instant,
  })
  .refine(
    ({ options, maxChoices }) => maxChoices <= options.length,
    says(
      { en: 'This is more than the number of answers.', fr: 'Ce nombre dépasse celui des réponses.' },
      'maxChoices',
    ),
  )
  .refine(
    ({ opensAt, closesAt }) => opensAt < closesAt,
    says({ en: 'It must close after it opens.', fr: 'La clôture doit suivre l’ouverture.' }, 'closesAt'),
  )
  .superRefine(({ options }, context) => {
    const labels = options.slice(0, MOST_OPTIONS).map(({ label }) => fold(label));
    const repeat = labels.findIndex((label, index) => labels.indexOf(label) < index);
    if (repeat >= 0) context.addIssue({ code: 'custom', ...says(repeated, 'options', repeat, 'label') });
  });
export type PollInput = z.infer<typeof pollInput>;

const staffPoll = poll.extend({ results: pollResults });
export type StaffPoll = z.infer<typeof staffPoll>;

export const staffPolls = staffResource({
  path: '/staff/polls',
  feature: 'polls',
  plural: 'polls',
  input: pollInput,
  item: staffPoll,
});
