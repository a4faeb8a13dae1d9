import { daysBetween, type Day } from '../time/days';
import type { ConversationFacts } from './conversation';

export const awaitsAnswer = ({ status }: Pick<ConversationFacts, 'status'>): boolean =>
  status === 'received' || status === 'passed_on';

/** 0 on the due date and negative once late. Null when no answer is awaited. */
export const daysLeft = (message: Pick<ConversationFacts, 'status' | 'dueOn'>, today: Day): number | null =>
  awaitsAnswer(message) ? daysBetween(today, message.dueOn) : null;

export interface Step {
  step: 'received' | 'passed_on' | 'answered';
  /** Null while it is still to come. */
  at: string | null;
}

/** A message's progress. One that the team answered without its being passed on has two steps. */
export function stepsOf(message: Pick<ConversationFacts, 'createdAt' | 'passedOnAt' | 'answeredAt'>): Step[] {
  const steps: Step[] = [
    { step: 'received', at: message.createdAt },
    { step: 'passed_on', at: message.passedOnAt },
    { step: 'answered', at: message.answeredAt },
  ];
  return message.answeredAt ? steps.filter(({ at }) => at !== null) : steps;
}
