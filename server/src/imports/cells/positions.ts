import type { Town } from '@belfry/core/config/town';
import { metresBetween, type Position } from '@belfry/core/geo/distance';
import type { Localized } from '@belfry/core/i18n/language';
import { readNumber } from './numbers';

const FARTHEST_KM = 50;

type TownHall = Pick<Town, 'lat' | 'lng'>;

/** Zero while the town has not said where its town hall is. */
const kmFrom = ({ lat, lng }: TownHall, position: Position): number =>
  lat === null || lng === null ? 0 : metresBetween({ lat, lng }, position) / 1000;

const swapped = ({ lat, lng }: Position): Position => ({ lat: lng, lng: lat });

/** 43.6085, 43,6085, 3.88° W or 43°36'30.6"N. */
function readDegrees(text: string): number | undefined {
  const decimal = (digits = '0'): number => readNumber(digits, digits.includes('.') ? '.' : ',') ?? NaN;
  const [, sign, degrees, minutes, seconds, side = ''] =
    /^([-−]?)([^°]+?)(?:° ?(?:([\d.,]+)['′’] ?(?:([\d.,]+)(?:["″”]|''))?)?)? ?([NSEWO]?)$/i.exec(
      text.trim(),
    ) ?? [];
  const size = decimal(degrees ?? '') + decimal(minutes) / 60 + decimal(seconds) / 3600;
  if (Number.isNaN(size)) return undefined;
  return sign || /[SWO]/i.test(side) ? -size : size;
}

export function readLatLng(latitude = '', longitude = ''): Position | undefined {
  const [lat, lng] = [readDegrees(latitude), readDegrees(longitude)];
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** Both in one cell. WKT and GeoJSON put the longitude first; a bare pair is taken whichever way lies nearer. */
export function readPair(text: string, townHall: TownHall): Position | undefined {
  const [, x, y] = /(?:point ?z? ?\(|"coordinates": ?\[) ?([^\s,]+)[ ,]+([^\s,)\]]+)/i.exec(text) ?? [];
  if (x) return readLatLng(y, x);
  const bare = text.replace(/[()[\]]/g, '').trim();
  const halves = [';', ', ', ' ', ','].map((mark) => bare.split(mark)).find((parts) => parts.length === 2);
  const position = halves && readLatLng(...(halves as [string, string]));
  return position && kmFrom(townHall, swapped(position)) < kmFrom(townHall, position)
    ? swapped(position)
    : position;
}

/** Why a position cannot be put on the town's map, if it cannot. */
export function objectionTo(position: Position, townHall: TownHall): Localized | undefined {
  const shown = (): string => `${position.lat}, ${position.lng}`;
  if (Math.abs(position.lat) > 90 || Math.abs(position.lng) > 180) {
    return {
      en: `The coordinates ${shown()} are not latitude and longitude. Export the file in WGS 84 (GPS), not in metres.`,
      fr: `Les coordonnées ${shown()} ne sont pas une latitude et une longitude. Exportez le fichier en WGS 84 (GPS), pas en mètres.`,
    };
  }
  const km = Math.ceil(kmFrom(townHall, position));
  if (km <= FARTHEST_KM) return undefined;
  const looksSwapped = kmFrom(townHall, swapped(position)) <= FARTHEST_KM;
  return {
    en: `The position ${shown()} is ${km} km from the town hall, and the limit is ${FARTHEST_KM} km.${looksSwapped ? ' Latitude and longitude look swapped.' : ''}`,
    fr: `La position ${shown()} est à ${km} km de la mairie, pour une limite de ${FARTHEST_KM} km.${looksSwapped ? ' Latitude et longitude semblent inversées.' : ''}`,
  };
}
