import { writtenCount } from '@belfry/core/api/counts';
import type { Localized } from '@belfry/core/i18n/language';
import { countRows } from '../db/counts';
import type { ServerModule } from '../module';
import { recordDelivery } from './conversations/delivery';
import { anonymiseOldMessages, eraseDevice } from './conversations/erase';
import { councilExporter, councilImporter } from './directory/councilFile';
import { directoryRoutes } from './directory/routes';
import { actionRoutes } from './inbox/actions';
import { figureRoutes } from './inbox/figures';
import { countInbox } from './inbox/queries';
import { readingRoutes } from './inbox/reading';
import { savedAnswerRoutes } from './inbox/savedAnswers';
import { receiveMailCommand } from './incoming/command';
import { startMailReader } from './incoming/imap';
import { sortStoredMail } from './incoming/receive';
import { remindOfficials } from './letters/reminders';
import { answerLinkRoutes } from './links/answerLinks';
import { residentLinkRoutes } from './links/residentLinks';
import { announceMessage, dispatchNewMessages } from './resident/announce';
import { residentRoutes } from './resident/routes';

const unanswered = (count: number): Localized =>
  count === 1
    ? { en: '1 message is still unanswered', fr: '1 message est encore sans réponse' }
    : {
        en: `${writtenCount(count)} messages are still unanswered`,
        fr: `${writtenCount(count)} messages sont encore sans réponse`,
      };

export const officialsModule: ServerModule = {
  routes: [
    ...directoryRoutes,
    ...residentRoutes,
    ...residentLinkRoutes,
    ...answerLinkRoutes,
    ...readingRoutes,
    ...actionRoutes,
    ...savedAnswerRoutes,
    ...figureRoutes,
  ],
  jobs: [
    dispatchNewMessages,
    announceMessage,
    recordDelivery,
    sortStoredMail,
    remindOfficials,
    anonymiseOldMessages,
  ],
  commands: [receiveMailCommand],
  importers: [councilImporter],
  exporters: [councilExporter],
  start: startMailReader,
  eraseDevice,
  workload: async (context) => ({ officials: await countInbox(context, { view: 'to_answer' }) }),
  async readiness({ db }) {
    const contentCount = await countRows(db, 'officials where active');
    const waiting = await countRows(db, 'conversations where waiting');
    return { officials: { contentCount, openWork: waiting > 0 ? [unanswered(waiting)] : [] } };
  },
};
