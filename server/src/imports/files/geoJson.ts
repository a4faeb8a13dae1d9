import { z } from 'zod';
import { badFile, tooManyCells, tooManyRows } from './refusals';
import { MOST_CELLS, MOST_ROWS, type Sheet } from './sheet';

const feature = z.object({
  properties: z.record(z.string(), z.unknown()).catch({}),
  geometry: z.object({ coordinates: z.array(z.unknown()) }).catch({ coordinates: [] }),
});
const collection = z.object({ features: z.array(feature) });

function featuresIn(text: string): z.infer<typeof feature>[] {
  try {
    return collection.parse(JSON.parse(text)).features;
  } catch (error) {
    if (!(error instanceof SyntaxError)) {
      throw badFile({
        en: 'This JSON is not a GeoJSON collection of features. Export it as GeoJSON or CSV.',
        fr: 'Ce JSON n’est pas une collection GeoJSON. Exportez-le en GeoJSON ou en CSV.',
      });
    }
    const position = /position (\d+)/.exec(error.message)?.[1];
    const line = position && text.slice(0, Number(position)).split('\n').length;
    throw badFile({
      en: `This file is not valid JSON${line ? ` at line ${line}` : ''}. Export it again.`,
      fr: `Ce fichier n’est pas du JSON valide${line ? ` à la ligne ${line}` : ''}. Exportez-le à nouveau.`,
    });
  }
}

/** A multi-polygon, the deepest shape, has its points three lists down. */
function pointsOf(coordinates: unknown[], depth = 0): unknown[][] {
  if (!Array.isArray(coordinates[0])) return [coordinates];
  return depth < 3 ? coordinates.filter(Array.isArray).flatMap((part) => pointsOf(part, depth + 1)) : [];
}

/** A point as it is, and the middle of any other shape. */
function middleOf(coordinates: unknown[]): string {
  if (coordinates.length === 0) return '';
  const points = pointsOf(coordinates);
  const middle = (axis: number): number => {
    const values = points.map((point) => parseFloat(textOf(point[axis]))).sort((a, b) => a - b);
    return ((values[0] ?? NaN) + (values.at(-1) ?? NaN)) / 2;
  };
  return `POINT (${middle(0)} ${middle(1)})`;
}

const textOf = (value: unknown): string =>
  [value]
    .flat()
    .filter((part) => typeof part !== 'object' && typeof part !== 'function')
    .join('; ');

/** One row for each feature: its properties, then its position in a column called "geometry". */
export function readGeoJson(text: string): Sheet {
  const features = featuresIn(text);
  const names = [...new Set(features.flatMap(({ properties }) => Object.keys(properties)))];
  if (features.length > MOST_ROWS) throw tooManyRows();
  if (features.length * names.length > MOST_CELLS) throw tooManyCells();
  const rows = features.map(({ properties, geometry }, index) => ({
    line: index + 1,
    cells: [...names.map((name) => textOf(properties[name])), middleOf(geometry.coordinates)],
  }));
  return { name: '', typed: true, rows: [{ line: 1, cells: [...names, 'geometry'] }, ...rows] };
}
