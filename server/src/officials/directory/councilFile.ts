import type { Localized } from '@belfry/core/i18n/language';
import { isExecutive, rankOfRole } from '@belfry/core/officials/directory';
import { officialInput } from '@belfry/core/officials/staffApi';
import { fold } from '@belfry/core/text/search';
import { z } from 'zod';
import type { Context } from '../../context';
import { csvExporter } from '../../imports/exporter';
import type { Matched } from '../../imports/identity';
import type { Session } from '../../imports/session';
import { column, required, usualColumns } from '../../imports/table/columns';
import type { Row } from '../../imports/table/row';
import { tableImporter } from '../../imports/table/tableImporter';
import { some } from '../../imports/turns';
import { upsertById } from '../../imports/upsert';
import { eachOfficial, findOfficial } from './queries';
import { saveOfficial } from './save';

const exported = {
  name: required(
    column(
      'Name',
      'Nom',
      'nom de l’élu, nom de famille, last name, surname, family name, full name, nom complet, prénom nom, nom prénom, nom et prénom, nom, name, élu',
    ),
  ),
  role: column(
    'Role',
    'Fonction',
    'libellé de la fonction, fonction, function, qualité, titre, title, mandat, position',
  ),
  portfolio: column(
    'Portfolio',
    'Délégation',
    'délégation*, attribution, responsibilities, en charge de, domaine',
  ),
  email: usualColumns.email,
  keywords: column('Keywords', 'Mots-clés'),
  neighbourhoods: column(
    'Neighbourhoods',
    'Quartiers',
    'quartier, secteur, neighbourhood, neighborhood, ward',
  ),
  meetsResidents: column('Meets residents', 'Permanence', 'permanence*, surgery, office hours'),
};

/** The national register's other columns (birth date, sex, occupation) are never read. */
const columns = {
  ...exported,
  firstName: column('First name', 'Prénom', 'prénom de l’élu, given name, forename'),
  town: column('Town', 'Commune', 'libellé de la commune, nom de la commune'),
  townCode: column('Town code', 'Code de la commune', 'code insee'),
};
type CouncilRow = Pick<Row<keyof typeof columns>, 'text'>;

const COUNCILLOR: Localized = { en: 'Councillor', fr: 'Conseiller municipal' };
const IMPORTER: Localized = { en: 'an import of the council list', fr: 'un import de la liste des élus' };

const { name, role, portfolio, email, keywords, neighbourhoods, meetsResidents } = officialInput.shape;
const listed = z.object({
  name,
  role: role.default(''),
  portfolio,
  email,
  keywords,
  neighbourhoods,
  meetsResidents,
});

type Listed = z.infer<typeof listed> & {
  /** What this file would call a councillor. */
  councillor: string;
  /** The file has a function column, and it is empty. */
  hasNoFunction: boolean;
};

/** The register writes "LE GOFF-ARNAUD". */
const inUsualCase = (text: string): string =>
  text === text.toUpperCase() ? text.replace(/(?<=\p{L})\p{L}+/gu, (rest) => rest.toLowerCase()) : text;

const townOf = (row: CouncilRow): string => row.text('townCode') || row.text('town');

async function askWhichTown(rows: AsyncIterable<CouncilRow>, session: Session): Promise<string> {
  const towns = new Map<string, string>();
  for await (const row of rows) if (townOf(row)) towns.set(townOf(row), row.text('town') || townOf(row));
  const namesakes = new Map<string, number>();
  for (const [, town] of towns) namesakes.set(town, (namesakes.get(town) ?? 0) + 1);
  const choices = [...towns].map(([value, town]) => ({
    value,
    label: namesakes.get(town) === 1 ? town : `${town} (${value})`,
  }));
  return session.ask({
    key: 'town',
    text: {
      en: 'This file holds several towns. Which is yours?',
      fr: 'Ce fichier contient plusieurs communes. Laquelle est la vôtre ?',
    },
    choices,
    suggested: choices.find(({ label }) => fold(label) === fold(session.town.name))?.value,
  });
}

/** An empty function means councillor, but does not undo the town's own wording for one. */
const roleOf = (item: Listed): string =>
  !item.role || (item.hasNoFunction && isExecutive(item)) ? item.councillor : item.role;

async function saveCouncil(context: Context, items: Matched<Listed>[]): Promise<void> {
  const { db, town } = context;
  const rows = items.map((item) =>
    Object.assign(item, { role: roleOf(item), roleRank: rankOfRole(roleOf(item)) }),
  );
  const fields = [
    'name',
    'role',
    'roleRank',
    'portfolio',
    'keywords',
    'neighbourhoods',
    'meetsResidents',
  ] as const;
  await upsertById(
    db,
    'officials',
    [...fields, 'email'],
    rows.filter((row) => row.isNew),
  );
  await upsertById(
    db,
    'officials',
    fields,
    rows.filter((row) => !row.isNew),
  );

  // A changed address has the same consequences as in the editor.
  for (const { id, before, email: address } of items) {
    const official = before && address && address !== before.email && (await findOfficial(db, id));
    if (official)
      await saveOfficial(
        context,
        id,
        { ...official, email: address, successorId: null },
        IMPORTER[town.language],
      );
  }
}

export const councilImporter = tableImporter({
  feature: 'officials',
  columns,
  prepare: async (rows, session) => ({
    town: await askWhichTown(rows, session),
    councillor:
      COUNCILLOR[
        (await some(rows, (row) => /maire|adjoint/i.test(row.text('role')))) ? 'fr' : session.town.language
      ],
  }),
  read(row, { town, councillor }): Listed | null {
    if (townOf(row) && townOf(row) !== town) return null;
    const official = row.valid(listed, {
      name: [row.text('firstName'), row.text('name')].map(inUsualCase).join(' '),
      role: row.text('role') || undefined,
      portfolio: row.paragraphs('portfolio').replace(/[\s,;]*\n\s*/g, ', '),
      email: row.email('email'),
      keywords: row.text('keywords'),
      neighbourhoods: row.list('neighbourhoods'),
      meetsResidents: row.text('meetsResidents'),
    });
    return { councillor, hasNoFunction: row.has('role') && !row.text('role'), ...official };
  },
  stored: ({ db }) => eachOfficial(db),
  identities: [
    (item) => (item.email ? [item.name, item.email] : null),
    (item) => [item.name, rankOfRole(item.role)],
    (item) => [item.name],
  ],
  describe: (item) => `${item.name} · ${roleOf(item)}`,
  save: saveCouncil,
});

export const councilExporter = csvExporter({
  feature: 'officials',
  columns: exported,
  async *items({ db }) {
    for await (const official of eachOfficial(db)) if (official.active) yield official;
  },
});
