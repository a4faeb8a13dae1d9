import { found, Refusal } from '@belfry/core/api/refusal';
import { after, DAY } from '@belfry/core/time/days';
import type { Context } from '../../context';
import { findConversation } from '../conversations/store';
import { lockParty, selectHolders, type LinkPurpose, type Party } from '../letters/participants';

const LIFETIMES: Record<LinkPurpose, number> = { answer: 30 * DAY, open: 90 * DAY, not_me: 3650 * DAY };

export type LinkCall = Context & { params: { token: string } };

export interface OpenedLink extends Party {
  state: 'open' | 'expired' | 'revoked';
}

/** What a link leads to. For an action, `lock` its conversation. */
export async function openLink(call: LinkCall, purpose: LinkPurpose, lock?: 'lock'): Promise<OpenedLink> {
  const { db, params, now } = call;
  const holder = found((await selectHolders(db, [params.token], purpose))[0]);
  const party = lock
    ? await lockParty(db, holder.id)
    : { participant: holder, conversation: found(await findConversation(db, holder.conversationId)) };
  if (party.participant.revoked) return { ...party, state: 'revoked' };
  return { ...party, state: now < after(holder.issuedAt, LIFETIMES[purpose]) ? 'open' : 'expired' };
}

export const linkExpired = (): Refusal =>
  new Refusal(410, 'link_expired', {
    en: 'This link no longer works. Use the one in the latest e-mail.',
    fr: 'Ce lien ne fonctionne plus. Utilisez celui du dernier e-mail reçu.',
  });

export function requireOpen(link: OpenedLink): Party {
  if (link.state !== 'open') throw linkExpired();
  return link;
}
