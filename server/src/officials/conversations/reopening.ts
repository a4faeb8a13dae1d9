import { optionsOf } from '@belfry/core/config/featureSetting';
import { dueDateOf } from '@belfry/core/officials/dueDate';
import type { Day } from '@belfry/core/time/days';
import type { Context } from '../../context';
import type { Changes, Conversation } from './store';

export const dueDateFromNow = ({ now, features, town }: Context): Day =>
  dueDateOf(now, optionsOf(features, 'officials').answerDays, town);

/** What makes a conversation wait for an answer again. One that still waits keeps its due date. */
export const reopening = (context: Context, { waiting }: Conversation): Changes =>
  waiting
    ? {}
    : {
        status: 'received',
        dueOn: dueDateFromNow(context),
        remindedOn: null,
        passedOnAt: null,
        answeredAt: null,
        awaitsRating: false,
      };
