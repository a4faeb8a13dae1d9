import { invalidField, Refusal } from '../api/refusal';
import { millis } from '../time/days';
import type { Poll, PollResults } from './api';

export function pollStatus(
  { opensAt, closesAt }: Pick<Poll, 'opensAt' | 'closesAt'>,
  now: Date,
): 'planned' | 'open' | 'closed' {
  if (now.getTime() < millis(opensAt)) return 'planned';
  return now.getTime() < millis(closesAt) ? 'open' : 'closed';
}

export const alreadyVoted = (): Refusal =>
  new Refusal(409, 'already_voted', {
    en: 'You have already voted in this poll.',
    fr: 'Vous avez déjà voté pour ce sondage.',
  });

/** Refuses a vote outside the poll's dates, or one that is not from 1 to `maxChoices` of its options. */
export function requireValidVote(poll: Poll, optionIds: readonly string[], now: Date): void {
  if (pollStatus(poll, now) !== 'open') {
    throw new Refusal(409, 'poll_closed', {
      en: 'This poll is not open for voting.',
      fr: 'Ce sondage n’est pas ouvert au vote.',
    });
  }
  const { options, maxChoices } = poll;
  if (optionIds.length < 1 || optionIds.length > maxChoices) {
    throw invalidField('optionIds', {
      en: `Choose at least one answer, and no more than ${maxChoices}.`,
      fr: `Choisissez au moins une réponse, et pas plus de ${maxChoices}.`,
    });
  }
  if (options.filter(({ id }) => optionIds.includes(id)).length !== optionIds.length) {
    throw invalidField('optionIds', {
      en: 'Choose among this poll’s answers, each only once.',
      fr: 'Choisissez parmi les réponses de ce sondage, une seule fois chacune.',
    });
  }
}

export interface Tally {
  voters: number;
  options: { id: string; label: string; count: number }[];
}

export const resultsOf = ({ voters, options }: Tally): PollResults => ({
  voters,
  options: options.map((option) => ({
    ...option,
    percent: voters && Math.round((100 * option.count) / voters),
  })),
});
