import { csvExporter, onTownClocks } from '../imports/exporter';
import { column } from '../imports/table/columns';
import { allPollAnswers } from './queries';

export const pollsExporter = csvExporter({
  feature: 'polls',
  columns: {
    question: column('Question', 'Question'),
    closesAt: column('Closes on', 'Clôture'),
    voters: column('Voters', 'Votants'),
    label: column('Answer', 'Réponse'),
    votes: column('Votes', 'Voix'),
  },
  items: ({ db }) => allPollAnswers(db),
  cells: (answer, context) => ({
    closesAt: onTownClocks(answer.closesAt, context),
  }),
});
