import { onlyPage } from '@belfry/core/api/shapes';
import {
  exportFigures,
  getFigures,
  type OfficialFigures,
  type Period,
} from '@belfry/core/officials/staffApi';
import { addDays, instantAt } from '@belfry/core/time/days';
import type { Context } from '../../context';
import { download } from '../../files/download';
import { route } from '../../http/route';
import { writeCsv } from '../../imports/exporter';
import { COUNCIL_ORDER, OFFICIALS } from '../directory/queries';

const headers = {
  en: ['Official', 'Received', 'Answered (%)', 'Median time to answer (hours)', 'Found helpful (%)'],
  fr: ['Élu', 'Reçus', 'Avec réponse (%)', 'Délai médian de réponse (heures)', 'Réponses jugées utiles (%)'],
};

const selectFigures = ({ db, town }: Context, { from, to }: Period): Promise<OfficialFigures[]> =>
  db.rows(
    `select id as official_id, name, active, coalesce(received, 0) as received,
       answered_percent, helpful_percent, median_hours
     from (${OFFICIALS}) as officials left join (
       select official_id, count(*) as received,
         round(100.0 * count(first_answered_at) / count(*))::int as answered_percent,
         round(100 * avg(helpful::int))::int as helpful_percent,
         round(extract(epoch from percentile_cont(0.5) within group (order by first_answered_at - created_at)) / 3600, 1)::float
           as median_hours
       from conversations
       where not abusive and ($1::timestamptz is null or created_at >= $1) and ($2::timestamptz is null or created_at < $2)
       group by official_id
     ) as counted on official_id = id
     where active or received > 0
     order by ${COUNCIL_ORDER.join()}`,
    [from, to && addDays(to, 1)].map((day) => day && instantAt(day, '00:00', town.timeZone)),
  );

export const figureRoutes = [
  route(getFigures, async (call) => onlyPage(await selectFigures(call, call.query))),
  route(exportFigures, async (call) => {
    const rows = (await selectFigures(call, call.query)).map((row) => [
      row.name,
      row.received,
      row.answeredPercent,
      row.medianHours,
      row.helpfulPercent,
    ]);
    return download(
      'message-figures.csv',
      'text/csv; charset=utf-8',
      writeCsv([headers[call.language], ...rows], call.language),
    );
  }),
];
