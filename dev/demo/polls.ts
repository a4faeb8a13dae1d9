import { castVote } from '@belfry/core/polls/api';
import { staffPolls, type StaffPoll } from '@belfry/core/polls/staffApi';
import type { Demo } from './demo';

/** Each vote is the positions of its answers, as digits. */
async function ask(demo: Demo, question: string, labels: string[], votes: string[]): Promise<StaffPoll> {
  const poll = await demo.staff.call(staffPolls.create, {
    body: {
      question,
      options: labels.map((label) => ({ label })),
      maxChoices: Math.max(...votes.map((vote) => vote.length)),
      opensAt: demo.at(-20, '09:00'),
      closesAt: demo.at(12, '20:00'),
    },
  });
  await Promise.all(
    votes.map((vote) => {
      const optionIds = poll.options.filter((_, index) => vote.includes(String(index))).map(({ id }) => id);
      return demo.guest().call(castVote, { params: { id: poll.id }, body: { optionIds } });
    }),
  );
  return poll;
}

export async function fillPolls(demo: Demo): Promise<void> {
  await ask(
    demo,
    'What should the new park have first?',
    ['A playground', 'Shared vegetable gardens', 'An outdoor gym', 'A dog run'],
    ['01', '0', '02', '13', '01', '1', '02'],
  );
  const closed = await ask(
    demo,
    'Which evening suits you for the summer market?',
    ['Wednesday', 'Thursday', 'Friday'],
    ['2', '2', '1', '2', '0', '1'],
  );
  const body = { ...closed, closesAt: demo.at(-2, '20:00') };
  await demo.staff.call(staffPolls.update, { params: { id: closed.id }, body });
}
