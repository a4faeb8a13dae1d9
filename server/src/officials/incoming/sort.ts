import { after, DAY } from '@belfry/core/time/days';
import { inTransaction, type Context } from '../../context';
import { isSenderBlocked } from '../conversations/abuse';
import { recordBounce } from '../conversations/delivery';
import { isEnded } from '../conversations/guards';
import { record } from '../conversations/trail';
import type { Participant, Party } from '../letters/participants';
import { tellOfficial } from '../letters/toOfficial';
import { tellTeam } from '../letters/toTeam';
import { machineKindOf, type MachineKind } from './machineMail';
import { parseHeaders, parseMail, senderOf, textOf, unlessPastLimits } from './parse';
import { acceptReply, readReply, tellNothingWasSent, type Reply } from './reply';
import { lockMail, settle, type HeldDetails, type Outcome, type StoredMail } from './store';

/** More than this is two machines answering each other. */
const MOST_PER_DAY = 20;
const MOST_HELD = 20;
const LONGEST_TEXT = 200_000;

interface Traffic {
  today: number;
  held: number;
  heldToday: number;
}

const trafficOf = ({ db, now }: Context, { id }: Participant): Promise<Traffic> =>
  db.one(
    `select count(*) filter (where received_at > $2 and outcome in ('answer', 'follow_up', 'empty')) as today,
       count(*) filter (where outcome = 'held') as held,
       count(*) filter (where received_at > $2 and outcome = 'held') as held_today
     from incoming_mail where participant_id = $1`,
    [id, after(now, -DAY)],
  );

function reasonToHold(
  participant: Participant,
  reply: Reply,
  traffic: Traffic,
): HeldDetails['reason'] | undefined {
  if (participant.revoked) return 'revoked';
  if (reply.from !== participant.email) return 'unexpected_sender';
  if (reply.hadToken) return 'token';
  return traffic.today >= MOST_PER_DAY ? 'too_many' : undefined;
}

async function noteMachineMail(context: Context, party: Party, kind: MachineKind): Promise<void> {
  if (kind === 'bounce') await recordBounce(context, party);
  else if (party.participant.role === 'official')
    await record(context, party.conversation, kind === 'delay' ? 'delayed' : 'automatic_reply');
}

async function act(context: Context, stored: StoredMail): Promise<[Outcome, HeldDetails?]> {
  const { participant, conversation } = stored;
  const isBlocked = participant.role === 'resident' && (await isSenderBlocked(context, conversation));
  if (isBlocked || isEnded(conversation)) return ['refused'];

  const whole = await parseMail(stored.raw).catch(unlessPastLimits);
  const mail = whole ?? (await parseHeaders(stored.raw));
  const machineKind = machineKindOf(mail, conversation.subject);
  if (machineKind) {
    await noteMachineMail(context, stored, machineKind);
    return [machineKind];
  }

  if (!whole || textOf(mail).length > LONGEST_TEXT) {
    if (senderOf(mail) === participant.email) await tellNothingWasSent(context, stored);
    return ['refused'];
  }

  const reply = await readReply(context.db, participant, mail);
  const traffic = await trafficOf(context, participant);
  const reason = reasonToHold(participant, reply, traffic);
  if (!reason) return [await acceptReply(context, stored, reply)];
  if (traffic.held >= MOST_HELD) return ['refused'];

  await record(context, conversation, 'mail_held');
  const tell = conversation.handling === 'personal' ? tellOfficial : tellTeam;
  if (traffic.heldToday === 0) await tell(context, conversation, 'held');
  return [
    'held',
    { reason, from: reply.from, body: reply.body, attachmentNames: reply.files.map(({ name }) => name) },
  ];
}

/** Gives a stored mail its outcome, unless it has one already. */
export const sortMail = (context: Context, id: string): Promise<void> =>
  inTransaction(context, async (within) => {
    const stored = await lockMail(within.db, id, 'stored');
    if (stored) await settle(within.db, id, ...(await act(within, stored)));
  });
