import type { DefibrillatorStatus } from '@belfry/core/defibrillators/api';
import { statusLabels } from '@belfry/core/defibrillators/labels';
import { defibrillatorInput, type DefibrillatorInput } from '@belfry/core/defibrillators/staffApi';
import type { Language } from '@belfry/core/i18n/language';
import { fold } from '@belfry/core/text/search';
import type { Row } from '../imports/table/row';
import { streetOf } from '../imports/table/street';
import { readableHours } from './accessHours';
import type { ColumnKey } from './columns';

export type ListedDefibrillator = DefibrillatorInput & { status: DefibrillatorStatus | null };

const statusWords: Record<DefibrillatorStatus, string[]> = {
  working: [
    statusLabels.working.fr,
    'en fonctionnement',
    'fonctionnel',
    'opérationnel',
    'actif',
    'in service',
    'ok',
  ],
  out_of_order: [
    statusLabels.out_of_order.fr,
    'absent momentanément',
    'en panne',
    'hs',
    'out of service',
    'broken',
  ],
  under_check: [statusLabels.under_check.fr, 'à vérifier', 'inconnu'],
};

/** Many lists name no device, and a position is enough to find one. */
const details = defibrillatorInput.extend({ name: defibrillatorInput.shape.name.default('') });

const joined = (separator: string, ...parts: string[]): string => parts.filter(Boolean).join(separator);

function requireInPlace(row: Row<ColumnKey>): void {
  if (/supprim|deleted|removed/i.test(row.text('status') + row.text('record')))
    row.leaveOut({ en: 'It is marked as deleted.', fr: 'Il est marqué comme supprimé.' });
  if (row.boolean('duplicate'))
    row.leaveOut({ en: 'It is marked as a duplicate.', fr: 'Il est marqué comme doublon.' });
  if (row.boolean('mobile'))
    row.leaveOut({
      en: 'It is marked as mobile, so it may not be there.',
      fr: 'Il est marqué comme mobile et peut donc être ailleurs.',
    });
}

function addressOf(row: Row<ColumnKey>): string {
  const [street, town] = [streetOf(row), row.text('town')];
  return fold(street).endsWith(fold(town)) ? street : joined(', ', street, town);
}

function floorText(floor: string, language: Language): string {
  if (floor === '0') return { en: 'Ground floor', fr: 'Rez-de-chaussée' }[language];
  return /^-?\d+$/.test(floor) ? { en: `Floor ${floor}`, fr: `Étage ${floor}` }[language] : floor;
}

export function readDefibrillator(row: Row<ColumnKey>, language: Language): ListedDefibrillator {
  requireInPlace(row);
  const { lat, lng } = row.position({ required: true });
  const input = row.valid(details, {
    lat,
    lng,
    name: row.text('name') || undefined,
    address: addressOf(row),
    accessHours: joined(' · ', readableHours(row.text('accessHours'), language), row.text('hoursNote')),
    locationNote: joined(
      ' · ',
      row.text('indoors'),
      floorText(row.text('floor'), language),
      row.paragraphs('locationNote'),
    ),
  });
  return { status: row.choice('status', statusWords), ...input };
}
