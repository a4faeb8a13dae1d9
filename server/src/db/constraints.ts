import type { Refusal } from '@belfry/core/api/refusal';
import pg from 'pg';

/** For a query's `catch`: words one constraint's objection for whoever can mend it. */
export const onViolation =
  (constraint: string, refusal: () => Refusal) =>
  (error: unknown): never => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint ? refusal() : error;
  };
