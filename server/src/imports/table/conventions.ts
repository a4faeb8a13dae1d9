import { dateOrderOf, dateOrders, readDay, type DateOrder } from '../cells/dates';
import { decimalMarkOf, type DecimalMark } from '../cells/numbers';
import { cleanText } from '../cells/text';
import { NotYet } from '../readEach';
import type { Session } from '../session';
import { mapped } from '../spool';
import { inTurns } from '../turns';
import type { Table } from './findTable';

/** Dates, numbers and addresses are not looked for in longer text, where their patterns would be slow. */
export const LONGEST_VALUE = 2000;

/** How each column writes what a single cell can leave in doubt. Only for use within `readEach`. */
export interface Conventions {
  dateOrder(key: string): DateOrder;
  decimalMark(key: string): DecimalMark | undefined;
  /** Tells the clerk of each order that had to be assumed. */
  reportDoubts(): void;
}

interface LinedText {
  line: number;
  text: string;
}

function onceEach<Value>(compute: (key: string) => Promise<Value>): (key: string) => Value {
  const known = new Map<string, Value>();
  return (key) => {
    if (!known.has(key)) throw new NotYet(compute(key).then((value) => known.set(key, value)));
    return known.get(key) as Value;
  };
}

export function conventionsOf({ rows, mapping, typed }: Table, session: Session): Conventions {
  const doubts: LinedText[] = [];
  const cellsOf = (key: string): AsyncIterable<LinedText> =>
    inTurns(
      mapped(rows, ({ line, cells }) => ({
        line,
        text: cleanText(cells[mapping.get(key) ?? -1] ?? '').slice(0, LONGEST_VALUE),
      })),
    );
  const spelledOut = (text: string, order: DateOrder): string =>
    session.formats.day(readDay(text, order, 'UTC') ?? '');

  async function dateOrder(key: string): Promise<DateOrder> {
    const { order = 'day-first', doubtful } = await dateOrderOf(cellsOf(key));
    if (!doubtful) return order;
    if (!session.options.answers.dates) doubts.push(doubtful);
    const { text } = doubtful;
    return session.ask({
      key: 'dates',
      text: { en: `Which day is “${text}”?`, fr: `À quel jour correspond « ${text} » ?` },
      choices: dateOrders.map((value) => ({ value, label: spelledOut(text, value) })),
      suggested: order,
    }) as DateOrder;
  }

  async function decimalMark(key: string): Promise<DecimalMark | undefined> {
    for await (const { text } of cellsOf(key)) {
      const mark = decimalMarkOf(text);
      if (mark) return mark;
    }
    return typed && '.';
  }

  return {
    dateOrder: onceEach(dateOrder),
    decimalMark: onceEach(decimalMark),
    reportDoubts() {
      for (const { line, text } of doubts) {
        const day = spelledOut(text, 'day-first');
        session.warn(line, {
          en: `The dates could be day first or month first. They are read day first: “${text}” is ${day}.`,
          fr: `Les dates peuvent commencer par le jour ou par le mois. Le jour est lu en premier : « ${text} » est le ${day}.`,
        });
      }
    },
  };
}
