import { found, invalidField } from '@belfry/core/api/refusal';
import { listedValues } from '@belfry/core/attributes/describe';
import { validValues } from '@belfry/core/attributes/schema';
import { kindOf } from '@belfry/core/notices/kinds';
import type { NoticeKind } from '@belfry/core/notices/manifest';
import { periodText, shownNotices } from '@belfry/core/notices/phases';
import type { NoticeInput, StaffNotice, staffNotices } from '@belfry/core/notices/staffApi';
import { todayIn } from '@belfry/core/time/days';
import { sendAlert } from '../alerts/send';
import { availabilityIn, type Context } from '../context';
import type { Call } from '../http/route';
import { markAlerted } from './queries';

type Saving = Call<typeof staffNotices.create>;

/** "Rue des Tanneurs · 4 Jan to 12 Feb · Road closed" */
function summaryOf(context: Context, notice: StaffNotice, kind: NoticeKind): string {
  const { language } = context.town;
  const listed = listedValues(kind.attributes, notice.attributes, language).flatMap(({ words }) => words);
  const period = periodText(notice, kind, todayIn(context), language);
  return [notice.place, period, ...listed].filter(Boolean).join(' · ');
}

function requireShown(call: Saving, notice: StaffNotice, kind: NoticeKind): void {
  const [shown] = shownNotices([notice], kind, todayIn(call));
  if (shown && availabilityIn(call, call.params.feature) === 'on') return;
  throw invalidField('sendAlert', {
    en: 'No alert can be sent for what residents cannot see. Check the dates, and that the feature is on.',
    fr: 'Pas d’alerte pour ce que les habitants ne voient pas. Vérifiez les dates et que le service est activé.',
  });
}

/** Holds a notice to its feature's manifest, saves it, and alerts residents if staff asked for that. */
export async function publishNotice(
  call: Saving,
  save: (input: NoticeInput) => Promise<StaffNotice | undefined>,
): Promise<StaffNotice> {
  const {
    body,
    params: { feature },
  } = call;
  const kind = kindOf(feature);
  const notice = found(await save({ ...body, attributes: validValues(kind.attributes, body.attributes) }));
  if (!body.sendAlert || !kind.alertTopic || notice.alertedAt) return notice;

  requireShown(call, notice, kind);
  await sendAlert(call, {
    topic: kind.alertTopic,
    title: notice.title,
    body: summaryOf(call, notice, kind),
    feature,
    link: `/${feature}/${notice.id}`,
  });
  return markAlerted(call, notice.id);
}
