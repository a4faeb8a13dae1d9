import { found, Refusal } from '@belfry/core/api/refusal';
import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { Offer } from '@belfry/core/requests/api';
import type { OfferInput } from '@belfry/core/requests/staffApi';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';
import { openAt } from './queries';

interface Target {
  feature: string;
  id: string;
}

const TARGET = 'feature = $1 and id = $2 and not deleted';
const FIELDS = ['name', 'description', 'place', 'hours', 'price', 'instructions', 'capacity'] as const;
const valuesOf = (offer: OfferInput): unknown[] => FIELDS.map((field) => offer[field]);

export const selectOffers = (db: Db, feature: string, query: SearchQuery): Promise<Page<Offer>> =>
  selectPage(
    db,
    {
      sql: `select * from request_offers where feature = $1 and not deleted and contains_search(name, $2)`,
      values: [feature, query.q],
      orderBy: ['name', 'id'],
    },
    query,
  );

export const allOffers = (db: Db, feature: string): Promise<Offer[]> =>
  db.rows(`select * from request_offers where feature = $1 and not deleted order by name, id`, [feature]);

export const findOffer = (db: Db, { feature, id }: Target): Promise<Offer | undefined> =>
  db.first(`select * from request_offers where ${TARGET}`, [feature, id]);

/** Asking for an offer, accepting a request for it and deleting it all take turns. */
export const lockOffer = async (db: Db, { feature, id }: Target): Promise<Offer> =>
  found(
    await db.first<Offer>(`select * from request_offers where ${TARGET} for no key update`, [feature, id]),
  );

export const insertOffer = (db: Db, feature: string, offer: OfferInput): Promise<Offer> =>
  db.one(
    `insert into request_offers (feature, ${FIELDS.join()}) values ($1, $2, $3, $4, $5, $6, $7, $8) returning *`,
    [feature, ...valuesOf(offer)],
  );

export const updateOffer = (db: Db, { feature, id }: Target, offer: OfferInput): Promise<Offer | undefined> =>
  db.first(
    `update request_offers set (${FIELDS.join()}) = ($3, $4, $5, $6, $7, $8, $9) where ${TARGET} returning *`,
    [feature, id, ...valuesOf(offer)],
  );

export async function deleteOffer({ db, now }: Context, target: Target): Promise<number> {
  const { id } = await lockOffer(db, target);
  const open = await db.run(`select from requests where offer_id = $1 and ${openAt('$2')} limit 1`, [
    id,
    now,
  ]);
  if (open) {
    throw new Refusal(409, 'has_open_requests', {
      en: 'Residents have open requests for this. Decline or cancel them first.',
      fr: 'Des habitants ont des demandes en cours. Refusez-les ou annulez-les d’abord.',
    });
  }
  return db.run(`update request_offers set deleted = true where id = $1`, [id]);
}
