import { dateOrderOf, dateOrders, readDay, type DateOrder } from '../cells/dates';
import { decimalMarkOf, type DecimalMark } from '../cells/numbers';
import { cleanText } from '../cells/text';
import type { Session } from '../session';
import type { Table } from './findTable';

/** Dates, numbers and addresses are not looked for in longer text, where their patterns would be slow. */
export const LONGEST_VALUE = 2000;

/** How each column writes what a single cell can leave in doubt. */
export interface Conventions {
  dateOrder(key: string): DateOrder;
  decimalMark(key: string): DecimalMark | undefined;
  /** Tells the clerk of each order that had to be assumed. */
  reportDoubts(): void;
}

function onceEach<Value>(compute: (key: string) => Value): (key: string) => Value {
  const known = new Map<string, Value>();
  return (key) => (known.has(key) ? known : known.set(key, compute(key))).get(key) as Value;
}

export function conventionsOf({ rows, mapping, typed }: Table, session: Session): Conventions {
  const doubts: { line: number; text: string }[] = [];
  const textsOf = (key: string): string[] =>
    rows.map(({ cells }) => cleanText(cells[mapping.get(key) ?? -1] ?? '').slice(0, LONGEST_VALUE));
  const spelledOut = (text: string, order: DateOrder): string =>
    session.formats.day(readDay(text, order, 'UTC') ?? '');

  function dateOrder(key: string): DateOrder {
    const texts = textsOf(key);
    const { order = 'day-first', doubtfulAt = -1 } = dateOrderOf(texts);
    const [row, text] = [rows[doubtfulAt], texts[doubtfulAt]];
    if (!row || !text) return order;
    if (!session.options.answers.dates) doubts.push({ line: row.line, text });
    return session.ask({
      key: 'dates',
      text: { en: `Which day is “${text}”?`, fr: `À quel jour correspond « ${text} » ?` },
      choices: dateOrders.map((value) => ({ value, label: spelledOut(text, value) })),
      suggested: order,
    }) as DateOrder;
  }

  return {
    dateOrder: onceEach(dateOrder),
    decimalMark: onceEach((key) => decimalMarkOf(textsOf(key)) ?? (typed && '.')),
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
