import { found, Refusal } from '@belfry/core/api/refusal';
import type { DefibrillatorStatus, NewFault } from '@belfry/core/defibrillators/api';
import { retentionStart } from '@belfry/core/privacy/retention';
import { after, DAY } from '@belfry/core/time/days';
import type { Context } from '../context';
import { mailStaff } from '../team/mailStaff';
import { lockDefibrillator, saveStatus } from './queries';

type SentFault = NewFault & { defibrillatorId: string; deviceId: string };

/** Nothing when this device reported it within 24 hours: the table's exclusion decides, so two taps cannot both win. */
const insertFault = ({ db, now }: Context, fault: SentFault): Promise<{ id: string } | undefined> =>
  db.first(
    `insert into defibrillator_issues (defibrillator_id, device_id, problem, comment, created_at, repeatable_at)
     values ($1, $2, $3, $4, $5, $6) on conflict do nothing returning id`,
    [fault.defibrillatorId, fault.deviceId, fault.problem, fault.comment, now, after(now, DAY)],
  );

export async function recordFault(context: Context, fault: SentFault): Promise<{ id: string }> {
  const { id, name, status } = found(await lockDefibrillator(context.db, fault.defibrillatorId));
  const recorded = await insertFault(context, fault);
  if (!recorded) {
    throw new Refusal(409, 'already_reported', {
      en: 'You have already reported this defibrillator in the last 24 hours.',
      fr: 'Vous avez déjà signalé ce défibrillateur au cours des dernières 24 heures.',
    });
  }
  // Staff hear once of each check to make, however many residents report it.
  if (status !== 'under_check') {
    await saveStatus(context, id, 'under_check');
    const subject = {
      en: `Defibrillator reported faulty: ${name}`,
      fr: `Défibrillateur signalé en panne : ${name}`,
    };
    await mailStaff(context, 'defibrillators', subject, `/staff/defibrillators/${id}`);
  }
  return recorded;
}

export async function settleFaults(context: Context, id: string, status: DefibrillatorStatus): Promise<void> {
  await saveStatus(context, id, status);
  await context.db.run(
    `update defibrillator_issues set handled = true where defibrillator_id = $1 and not handled`,
    [id],
  );
}

export async function deleteOldFaults(context: Context): Promise<void> {
  await context.db.run(`delete from defibrillator_issues where handled and created_at < $1`, [
    retentionStart(context),
  ]);
}

/** The fault itself stays: the defibrillator still has to be checked. */
export async function detachFaults({ db }: Context, deviceId: string): Promise<void> {
  await db.run(`update defibrillator_issues set device_id = null, comment = null where device_id = $1`, [
    deviceId,
  ]);
}
