import { found, invalidField, Refusal } from '@belfry/core/api/refusal';
import { nextStatuses, timeProblem } from '@belfry/core/requests/rules';
import type { Decision } from '@belfry/core/requests/staffApi';
import type { Context } from '../context';
import { onViolation } from '../db/constraints';
import { mailStaff } from '../team/mailStaff';
import { lockOffer } from './offers';
import { findRequest, saveDecision, type Lookup, type StoredRequest } from './queries';
import { tellResident } from './tellResident';

const overlapping = onViolation(
  'one_hire_at_a_time',
  () =>
    new Refusal(409, 'already_taken', {
      en: 'Another request has been accepted for some or all of this time.',
      fr: 'Une autre demande a été acceptée pour tout ou partie de ce créneau.',
    }),
);

async function lockToBecome(
  { db, now }: Context,
  lookup: Lookup,
  status: Decision['status'],
): Promise<StoredRequest> {
  const request = found(await findRequest(db, lookup, 'for update'));
  if (nextStatuses(request, now).includes(status)) return request;
  throw new Refusal(409, 'request_closed', {
    en: 'This request has already been answered or cancelled, or its time has passed.',
    fr: 'Cette demande a déjà été traitée ou annulée, ou sa date est passée.',
  });
}

/** The time from which a request is accepted: a hire keeps its period, and staff fix an appointment's. */
async function acceptedStart(
  { db, now }: Context,
  request: StoredRequest,
  chosen: string | null,
): Promise<string> {
  const startsAt = request.endsAt ? request.startsAt : (chosen ?? request.startsAt);
  const problem = timeProblem(request.endsAt ?? startsAt, now);
  if (problem) throw invalidField('startsAt', problem);
  // Two acceptances that met in the exclusion constraint would deadlock, instead of one being refused.
  await lockOffer(db, { feature: request.feature, id: request.offer.id });
  return startsAt;
}

export async function decide(
  context: Context,
  lookup: Lookup,
  { status, startsAt, answer }: Decision,
): Promise<void> {
  const request = await lockToBecome(context, lookup, status);
  const decided: StoredRequest = {
    ...request,
    status,
    answer,
    cancelledBy: status === 'cancelled' ? 'town' : null,
    startsAt: status === 'accepted' ? await acceptedStart(context, request, startsAt) : request.startsAt,
  };
  await saveDecision(context, decided).catch(overlapping);
  await tellResident(context, decided, status);
}

export async function cancelOwnRequest(context: Context, lookup: Lookup): Promise<void> {
  const request = await lockToBecome(context, lookup, 'cancelled');
  await saveDecision(context, { ...request, status: 'cancelled', cancelledBy: 'resident', answer: '' });
  if (request.status !== 'accepted') return;
  const { id, ref, feature, offer } = request;
  await mailStaff(
    context,
    'requests',
    {
      en: `${ref} was cancelled by the resident: ${offer.name}`,
      fr: `${ref} annulée par l’habitant : ${offer.name}`,
    },
    `/staff/${feature}/${id}`,
  );
}
