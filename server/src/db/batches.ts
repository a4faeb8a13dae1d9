import pg from 'pg';

/** A query that a crowd runs at once. */
export interface BatchQuery {
  /** Each connection prepares it once, under this name. */
  name: string;
  /** Reads `batch`, a JSON array of inputs. It gives one row at most for each, with its place from 1 as `turn`. */
  sql: string;
}

export interface Batcher {
  run<Row>(query: BatchQuery, input: unknown): Promise<Row | undefined>;
  isBusy(): boolean;
}

type Select = (statement: pg.QueryConfig) => Promise<{ turn: number }[]>;

interface Caller {
  input: unknown;
  resolve(row: unknown): void;
  reject(error: unknown): void;
}

const MOST_PER_BATCH = 32;
const MOST_UNDER_WAY = 2;
/** A query that hangs on a lock or a silent connection holds up those behind it for no longer than this. */
const STUCK_AFTER = 500;
/** A batch locks rows in no fixed order, so it gives up well before PostgreSQL would look for a deadlock. */
const BATCH_PATIENCE = '250ms';
/** A bad value, a constraint, a limit or a lock. After a lost connection, by contrast, a batch may have committed. */
const ROLLED_BACK = /^(22|23|40|54|55)/;

async function answer(select: Select, query: BatchQuery, callers: readonly Caller[]): Promise<void> {
  const isShared = callers.length > 1;
  try {
    const rows = await select({
      name: query.name,
      text: `select answer.*
             from (select $1::json as batch, set_config('lock_timeout', $2, true)) as given, lateral (${query.sql}) as answer`,
      values: [JSON.stringify(callers.map(({ input }) => input)), isShared ? BATCH_PATIENCE : null],
    });
    callers.forEach((caller, index) => caller.resolve(rows.find((row) => row.turn === index + 1)));
  } catch (error) {
    if (isShared && error instanceof pg.DatabaseError && ROLLED_BACK.test(error.code ?? '')) {
      for (const caller of callers) void answer(select, query, [caller]);
    } else {
      for (const caller of callers) caller.reject(error);
    }
  }
}

/**
 * Runs a query at once when it can. Callers who find it busy then share one round trip and one commit, and one
 * whose input fails, fails alone.
 */
export function createBatcher(select: Select): Batcher {
  const queues = new Map<BatchQuery, { waiting: Caller[]; underWay: number }>();

  async function join(query: BatchQuery, caller: Caller): Promise<void> {
    const queue = queues.get(query) ?? { waiting: [], underWay: 0 };
    queues.set(query, queue);
    queue.waiting.push(caller);
    if (queue.underWay === MOST_UNDER_WAY) return;
    queue.underWay += 1;
    while (queue.waiting.length > 0) {
      let timer: NodeJS.Timeout | undefined;
      await new Promise((next) => {
        timer = setTimeout(next, STUCK_AFTER);
        void answer(select, query, queue.waiting.splice(0, MOST_PER_BATCH)).then(next);
      });
      clearTimeout(timer);
    }
    queue.underWay -= 1;
  }

  return {
    run: (query, input) => new Promise((resolve, reject) => void join(query, { input, resolve, reject })),
    isBusy: () => [...queues.values()].some(({ underWay }) => underWay === MOST_UNDER_WAY),
  };
}
