import type {
  Attribute,
  Attributes,
  AttributeValue,
  AttributeValues,
  Choice,
} from '@belfry/core/attributes/attribute';
import { valuesSchemaOf } from '@belfry/core/attributes/schema';
import { column, type Column } from '../imports/table/columns';
import { shortened } from '../imports/table/problems';
import type { Row } from '../imports/table/row';
import { choiceFinder } from './choiceFinder';

type Choices = Readonly<Record<string, Choice>>;

/** The first goes by the choice's own name, so that a clerk's column "Glass" is read as that tag is. */
const tagColumns = ({ label, tags = [] }: Choice): [string, Column][] =>
  tags.map((tag, index) => [
    tag,
    index === 0
      ? { label, names: [tag] }
      : column(`${label.en} ${index + 1}`, `${label.fr} ${index + 1}`, tag),
  ]);

function columnsFor(key: string, attribute: Attribute): [string, Column][] {
  const { label, synonyms = [] } = attribute;
  const own: [string, Column] = [key, { label, names: [...synonyms, key] }];
  if (attribute.type === 'switch' && attribute.antonyms)
    return [
      own,
      [
        `${key}Not`,
        column(`${label.en}: the opposite`, `${label.fr} : le contraire`, attribute.antonyms.join()),
      ],
    ];
  if (attribute.type === 'choices') return [own, ...Object.values(attribute.choices).flatMap(tagColumns)];
  if (attribute.type !== 'choice') return [own];
  // OpenStreetMap spreads one kind over two tags: a library is an amenity, and a park is leisure.
  const second = { en: `${label.en}, second column`, fr: `${label.fr}, seconde colonne` };
  return [own, [`${key}Else`, { label: second, names: synonyms }]];
}

export const attributeColumns = (attributes: Attributes): Record<string, Column> =>
  Object.fromEntries(Object.entries(attributes).flatMap(([key, attribute]) => columnsFor(key, attribute)));

/** Adds to `unknown` the words that name none of the choices. */
type Reader = (row: Row, unknown: string[]) => AttributeValue | null;

function choicesReader(key: string, choices: Choices, several: boolean): Reader {
  const find = choiceFinder(choices);
  return (row, unknown) => {
    const texts = several ? row.list(key) : [row.text(key) || row.text(`${key}Else`)].filter(Boolean);
    const named = texts.flatMap((text) => {
      const found = find(text);
      if (found.length === 0) unknown.push(shortened(text));
      return found.length === 0 && 'other' in choices ? 'other' : found;
    });
    const tagged = Object.keys(choices).filter((choice) =>
      choices[choice]?.tags?.some((tag) => row.boolean(tag)),
    );
    const chosen = [...new Set([...named, ...tagged])];
    return several && chosen.length > 0 ? chosen : (chosen[0] ?? null);
  };
}

function readerOf(key: string, attribute: Attribute): Reader {
  switch (attribute.type) {
    case 'text':
      return (row) => (attribute.long ? row.paragraphs(key) : row.text(key));
    case 'number':
      return (row) => {
        const value = attribute.decimal ? row.number(key) : row.integer(key);
        // France's national file of car parks gives heights in centimetres.
        return value && attribute.unit === 'm' && value > 10 * attribute.max ? value / 100 : value;
      };
    case 'switch':
      return (row) => {
        const opposite = attribute.antonyms ? row.boolean(`${key}Not`) : null;
        return row.boolean(key) ?? (opposite === null ? null : !opposite);
      };
    default:
      return choicesReader(key, attribute.choices, attribute.type === 'choices');
  }
}

/** Makes the function that reads a row's attributes. Those that it does not give are left out, to erase nothing. */
export function attributesReader(
  attributes: Attributes,
): (row: Row) => { values: AttributeValues; unknown: string[] } {
  const schema = valuesSchemaOf(attributes);
  const readers = Object.entries(attributes).map(
    ([key, attribute]) => [key, readerOf(key, attribute)] as const,
  );
  return (row) => {
    const unknown: string[] = [];
    const values = row.valid(
      schema,
      Object.fromEntries(readers.map(([key, read]) => [key, read(row, unknown)])),
    );
    for (const word of unknown) {
      row.warn({
        en: `“${word}” is not one of the choices, so it is kept as the description if there is none.`,
        fr: `« ${word} » ne fait pas partie des choix : ce texte sert de description s’il n’y en a pas.`,
      });
    }
    return {
      values: Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)),
      unknown,
    };
  };
}
