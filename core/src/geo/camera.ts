import type { Position } from './distance';

/** What a map shows. At zoom 0 the whole world is 256 points wide, and each step doubles that. */
export interface Camera {
  centre: Position;
  zoom: number;
}

/** Points on the screen, to the right and downwards. */
export interface Offset {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const ZOOM = { least: 3, town: 15, street: 17, most: 20 } as const;

const DEGREE = Math.PI / 180;
const LAST_LATITUDE = 85;
const worldSize = (zoom: number): number => 256 * 2 ** zoom;
const within = (least: number, value: number, most: number): number => Math.min(most, Math.max(least, value));

export const allowedZoom = (zoom: number): number => within(ZOOM.least, zoom, ZOOM.most);

/** Web Mercator, in worlds from where the equator crosses the meridian. */
const project = ({ lat, lng }: Position): Offset => ({
  x: lng / 360,
  y: -Math.asinh(Math.tan(within(-LAST_LATITUDE, lat, LAST_LATITUDE) * DEGREE)) / (2 * Math.PI),
});

/** Where a position shows, from the middle of the map. */
export function offsetOf(position: Position, { centre, zoom }: Camera): Offset {
  const [point, middle] = [project(position), project(centre)];
  return { x: (point.x - middle.x) * worldSize(zoom), y: (point.y - middle.y) * worldSize(zoom) };
}

/** The position that shows at an offset from the middle of the map. */
export function positionAt(offset: Offset, { centre, zoom }: Camera): Position {
  const middle = project(centre);
  const y = middle.y + offset.y / worldSize(zoom);
  return {
    lat: Math.atan(Math.sinh(-2 * Math.PI * y)) / DEGREE,
    lng: within(-180, (middle.x + offset.x / worldSize(zoom)) * 360, 180),
  };
}

/** Keeps pins clear of the map's edges, and of the buttons at its side. */
const MARGIN: Offset = { x: 76, y: 32 };

/** The closest view, down to the street, that shows every position. There must be at least one. */
export function cameraShowing(positions: readonly Position[], { width, height }: Size): Camera {
  const middleOf = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const centre = {
    lat: middleOf(positions.map(({ lat }) => lat)),
    lng: middleOf(positions.map(({ lng }) => lng)),
  };
  const showsAll = (zoom: number): boolean =>
    positions
      .map((position) => offsetOf(position, { centre, zoom }))
      .every(({ x, y }) => Math.abs(x) <= width / 2 - MARGIN.x && Math.abs(y) <= height / 2 - MARGIN.y);
  let zoom: number = ZOOM.street;
  while (zoom > ZOOM.least && !showsAll(zoom)) zoom -= 1;
  return { centre, zoom };
}
