import { invalidField } from '@belfry/core/api/refusal';
import type { sendRequest } from '@belfry/core/requests/api';
import { requestsManifest } from '@belfry/core/requests/features';
import { requestProblem } from '@belfry/core/requests/rules';
import { todayIn } from '@belfry/core/time/days';
import type { Answer, Call } from '../http/route';
import { mailStaff } from '../team/mailStaff';
import { lockOffer } from './offers';
import { isTaken } from './queries';

type Sending = Call<typeof sendRequest>;
type Receipt = Answer<typeof sendRequest>;

function insertRequest(call: Sending): Promise<Receipt> {
  const { db, now, params, body, deviceId, language } = call;
  const { kind, refPrefix } = requestsManifest(params.feature);
  const otherTimes = new Set(body.otherTimes.filter((time) => time && time !== body.startsAt));
  return db.one(
    `insert into requests (ref, feature, offer_id, device_id, language, created_at, name, email, phone, note,
                           starts_at, other_times, ends_at, attendees)
     values (next_reference($1, $2), $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15) returning id, ref`,
    [
      ...[refPrefix, todayIn(call).slice(0, 4), params.feature, params.id, deviceId, language, now],
      ...[body.name, body.email, body.phone, body.note, body.startsAt],
      ...(kind === 'hire' ? [[], body.endsAt, body.attendees] : [[...otherTimes], null, null]),
    ],
  );
}

export async function receiveRequest(call: Sending): Promise<Receipt> {
  const { db, params, body, now } = call;
  const offer = await lockOffer(db, params);
  const { kind } = requestsManifest(params.feature);
  const problem = requestProblem(kind, offer, body, now);
  if (problem) throw invalidField(...problem);
  if (kind === 'hire' && body.endsAt && (await isTaken(db, offer.id, body.startsAt, body.endsAt))) {
    throw invalidField('startsAt', {
      en: 'Some or all of this time is already taken.',
      fr: 'Ce créneau est déjà pris, en tout ou en partie.',
    });
  }

  const receipt = await insertRequest(call);
  await mailStaff(
    call,
    'requests',
    {
      en: `New request ${receipt.ref}: ${offer.name}`,
      fr: `Nouvelle demande ${receipt.ref} : ${offer.name}`,
    },
    `/staff/${params.feature}/${receipt.id}`,
  );
  return receipt;
}
