import { OPENS_DAYS, type Insight } from '@belfry/core/config/staffApi';
import type { Language } from '@belfry/core/i18n/language';
import { addDays, todayIn } from '@belfry/core/time/days';
import type { Context } from '../context';
import type { ByFeature, ServerModule } from '../module';

export const addOpen = (context: Context, feature: string): Promise<number> =>
  context.db.run(
    `insert into feature_opens (day, feature, opens) values ($1, $2, 1)
     on conflict (day, feature) do update set opens = feature_opens.opens + 1`,
    [todayIn(context), feature],
  );

const selectOpens = (context: Context): Promise<{ feature: string; opens: number }[]> =>
  context.db.rows(`select feature, sum(opens) as opens from feature_opens where day > $1 group by feature`, [
    addDays(todayIn(context), -OPENS_DAYS),
  ]);

/** Puts one question to every module, and gathers their answers by feature. */
export async function askModules<Answer>(
  { modules }: Context,
  ask: (module: ServerModule) => Promise<ByFeature<Answer>> | undefined,
): Promise<Record<string, Answer>> {
  const answers = await Promise.all(modules.map(ask));
  return Object.fromEntries(answers.flatMap((answer) => Object.entries(answer ?? {})));
}

export async function readInsights(context: Context, language: Language): Promise<Insight[]> {
  const [readiness, totals] = await Promise.all([
    askModules(context, (module) => module.readiness?.(context)),
    selectOpens(context),
  ]);
  return context.features.map(({ key }) => {
    const { contentCount = null, missing = [], openWork = [] } = readiness[key] ?? {};
    return {
      key,
      contentCount,
      missing: missing.map((text) => text[language]),
      openWork: openWork.map((text) => text[language]),
      opens: totals.find(({ feature }) => feature === key)?.opens ?? 0,
    };
  });
}
