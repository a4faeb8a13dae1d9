import { Refusal } from '@belfry/core/api/refusal';
import { pickLanguage, type Language } from '@belfry/core/i18n/language';
import type { Context as HonoContext } from 'hono';
import pg from 'pg';
import { TooManyRequests } from './limits';

export const languageOf = (http: HonoContext): Language | undefined =>
  pickLanguage(http.req.header('accept-language')?.split(',', 10) ?? []);

/** Says what an error means to the caller. The database keeps the invariants, so its objections are theirs to mend. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const sqlState = error instanceof pg.DatabaseError ? (error.code ?? '') : '';
  // A value that its column cannot hold or index, or that a check refuses.
  if (/^(22|54000|23514)/.test(sqlState)) {
    return new Refusal(400, 'invalid', { en: 'A value is not valid.', fr: 'Une valeur n’est pas valide.' });
  }
  // A unique key, a foreign key or an exclusion.
  if (/^23(505|503|001|P01)/.test(sqlState)) {
    return new Refusal(409, 'conflict', {
      en: 'This conflicts with something already saved or removed. Reload and try again.',
      fr: 'Cela entre en conflit avec un élément déjà enregistré ou supprimé. Rechargez, puis réessayez.',
    });
  }
  return new Refusal(500, 'server_error', {
    en: 'Something went wrong on our side. Please try again.',
    fr: 'Un problème est survenu de notre côté. Veuillez réessayer.',
  });
}

export function refuse(http: HonoContext, refusal: Refusal): Response {
  if (refusal instanceof TooManyRequests) http.header('Retry-After', String(Math.ceil(refusal.wait / 1000)));
  return http.json(refusal.toBody(languageOf(http) ?? 'en'), refusal.status, { 'Cache-Control': 'no-store' });
}
