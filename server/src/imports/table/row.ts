import type { Position } from '@belfry/core/geo/distance';
import type { Localized } from '@belfry/core/i18n/language';
import type { ClockTime, Day } from '@belfry/core/time/days';
import { describeIssue } from '@belfry/core/validation/issues';
import type { z } from 'zod';
import { checked } from '../cells/checked';
import { readDay, readMonth, readTime } from '../cells/dates';
import { readCents, readInteger, readNumber, withoutUnit } from '../cells/numbers';
import { objectionTo, readLatLng, readPair } from '../cells/positions';
import { cleanText, keyword, oneLine } from '../cells/text';
import { readBoolean, readEmail, readPhone, readWebAddress } from '../cells/values';
import type { SheetRow } from '../files/sheet';
import { LeftOut } from '../readEach';
import type { Session } from '../session';
import type { Columns } from './columns';
import { LONGEST_VALUE, type Conventions } from './conventions';
import type { Mapping } from './mapping';
import { about, blank, ignored, isNot, noPosition, noPositionColumns, type Expected } from './problems';

interface Reading<Key extends string> {
  columns: Columns<Key>;
  mapping: Mapping;
  conventions: Conventions;
  session: Session;
}

/**
 * One row, read by field. A blank cell gives null (or no text). So does an unreadable one, which is reported.
 * In a required column, either leaves the whole row out.
 */
export class Row<Key extends string = string> {
  readonly line: number;

  constructor(
    private readonly source: SheetRow,
    private readonly reading: Reading<Key>,
  ) {
    this.line = source.line;
  }

  /** Whether the file has this column. */
  has(key: Key): boolean {
    return this.reading.mapping.has(key);
  }

  isBlank(key: Key): boolean {
    return this.cell(key) === '';
  }

  leaveOut(text: Localized): never {
    throw new LeftOut(text);
  }

  /** Reports a problem that does not keep the row out. */
  warn(text: Localized): void {
    this.reading.session.warn(this.line, text);
  }

  /** With its line breaks. */
  paragraphs(key: Key): string {
    const text = this.cell(key);
    if (!text && this.reading.columns[key].required) this.reject(key, blank);
    return text;
  }

  /** On one line. */
  text(key: Key): string {
    return oneLine(this.paragraphs(key));
  }

  /** The parts between semicolons, commas, bars and line breaks. */
  list(key: Key): string[] {
    return this.paragraphs(key)
      .split(/[;,|\n]/)
      .map(cleanText)
      .filter(Boolean);
  }

  number(key: Key): number | null {
    return this.parse(key, 'number', (text) =>
      readNumber(withoutUnit(text), this.reading.conventions.decimalMark(key)),
    );
  }

  integer(key: Key): number | null {
    return this.parse(key, 'integer', readInteger);
  }

  /** A sum in euros. */
  cents(key: Key): number | null {
    return this.parse(key, 'money', (text) => readCents(text, this.reading.conventions.decimalMark(key)));
  }

  day(key: Key): Day | null {
    const { conventions, session } = this.reading;
    return this.parse(key, 'day', (text) => readDay(text, conventions.dateOrder(key), session.town.timeZone));
  }

  /** A day, or the first of a month given alone: "mars 2027". */
  dayOrMonth(key: Key): Day | null {
    return readMonth(this.text(key)) ?? this.day(key);
  }

  time(key: Key): ClockTime | null {
    return this.parse(key, 'time', (text) => readTime(text, this.reading.session.town.timeZone));
  }

  boolean(key: Key): boolean | null {
    return this.parse(key, 'boolean', readBoolean);
  }

  phone(key: Key): string | null {
    return this.parse(key, 'phone', readPhone);
  }

  email(key: Key): string | null {
    return this.parse(key, 'email', readEmail);
  }

  webAddress(key: Key): string | null {
    return this.parse(key, 'webAddress', readWebAddress);
  }

  /** One of a few values, each with the words that files have for it. A value's own name counts too. */
  choice<Value extends string>(key: Key, words: Readonly<Record<Value, readonly string[]>>): Value | null {
    return this.parse(key, 'choice', (text) => {
      const wanted = keyword(text);
      return (Object.keys(words) as Value[]).find((value) =>
        [value, ...words[value]].some((word) => keyword(word) === wanted),
      );
    });
  }

  /** From `positionColumns`. One that is not in degrees, or lies too far from the town hall, is reported. */
  position(): Position | null;
  position(options: { required: true }): Position;
  position({ required = false } = {}): Position | null {
    const { town } = this.reading.session;
    const keys = ['lat', 'lng', 'position'] as Key[];
    const [lat, lng, pair = ''] = keys.map((key) => this.cell(key).slice(0, LONGEST_VALUE));
    // Programs write 0, 0 for a position that they lack.
    const read = [readLatLng(lat, lng), readPair(pair, town)].filter((position) => position !== undefined);
    const given = read.filter((position) => position.lat !== 0 || position.lng !== 0);
    const placed = given.find((position) => !objectionTo(position, town));
    if (placed) return placed;

    const unreadable = read.length === 0 && [lat, lng, pair].filter(Boolean).join(' ');
    const problem =
      (given[0] && objectionTo(given[0], town)) ?? (unreadable ? isNot('position', unreadable) : null);
    if (required)
      this.leaveOut(problem ?? (keys.some((key) => this.has(key)) ? noPosition : noPositionColumns));
    if (problem) this.warn(ignored(problem));
    return null;
  }

  /** Holds the values to the schema of the feature's own form. A value at fault counts as an unreadable cell. */
  valid<Schema extends z.ZodType>(
    schema: Schema,
    values: Partial<Record<keyof z.input<Schema>, unknown>>,
  ): z.output<Schema> {
    const result = checked(schema, values);
    if (!result.issues) return result.value;
    const [issue] = result.issues;
    const key = String(issue.path[0]) as Key;
    if (!(key in this.reading.columns)) this.leaveOut(describeIssue(issue));
    const { [key as string]: atFault, ...others } = values as Record<string, unknown>;
    if (atFault === undefined) this.leaveOut(about(this.reading.columns[key], describeIssue(issue)));
    this.reject(key, describeIssue(issue));
    return this.valid(schema, others as typeof values);
  }

  private cell(key: string): string {
    const cell = this.source.cells[this.reading.mapping.get(key) ?? -1];
    return cell ? cleanText(cell) : '';
  }

  private parse<Value>(
    key: Key,
    expected: Expected,
    read: (text: string) => Value | undefined,
  ): Value | null {
    const text = this.text(key);
    if (!text) return null;
    return (text.length > LONGEST_VALUE ? undefined : read(text)) ?? this.reject(key, isNot(expected, text));
  }

  private reject(key: Key, problem: Localized): null {
    const column = this.reading.columns[key];
    if (column.required) this.leaveOut(about(column, problem));
    this.warn(ignored(about(column, problem)));
    return null;
  }
}
