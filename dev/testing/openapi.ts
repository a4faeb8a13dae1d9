import { randomUUID } from 'node:crypto';
import type { Client } from '../client';

export interface Schema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  default?: unknown;
  minimum?: number;
  minLength?: number;
  minItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  anyOf?: Schema[];
  oneOf?: Schema[];
}

/** One route, as the OpenAPI document describes it. */
export interface Operation {
  method: string;
  path: string;
  'x-access': string;
  parameters?: { name: string; in: 'path' | 'query'; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export async function readOperations(client: Client): Promise<Operation[]> {
  const { paths } = (await client.fetch('/api/v1/openapi.json')).body as {
    paths: Record<string, Record<string, Operation>>;
  };
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );
}

const formatSamples: Record<string, () => string> = {
  uuid: randomUUID,
  email: () => `${randomUUID()}@home.example`,
  uri: () => 'https://town.example',
  date: () => '2031-05-06',
  'date-time': () => '2031-05-06T10:00:00Z',
};

/** A plain value that a schema accepts. */
export function sampleOf(schema: Schema): unknown {
  const alternative = (schema.anyOf ?? schema.oneOf)?.[0];
  if (alternative) return sampleOf(alternative);
  if (schema.enum) return schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [name, sampleOf(schema.properties?.[name] ?? {})]),
      );
    case 'array':
      return Array.from({ length: schema.minItems ?? 1 }, () => sampleOf(schema.items ?? {}));
    case 'integer':
    case 'number':
      return schema.minimum ?? 1;
    case 'boolean':
      return true;
    default:
      return formatSamples[schema.format ?? '']?.() ?? '1'.repeat(Math.max(6, schema.minLength ?? 0));
  }
}

type Item = Record<string, unknown> & { id?: string };

export const itemsAt = async (client: Client, path: string): Promise<Item[]> =>
  ((await client.fetch(path)).body as { items?: Item[] }).items ?? [];

/** An operation's address, each id taken from the list above it where there is one, and the item that it names. */
export async function locate(
  client: Client,
  operation: Operation,
): Promise<{ address: string; item?: Item }> {
  let address = '';
  let item: Item | undefined;
  for (const segment of operation.path.split('/').slice(1)) {
    const schema = operation.parameters?.find(({ name }) => segment === `{${name}}`)?.schema;
    if (schema && !schema.enum) [item] = await itemsAt(client, address);
    address += `/${schema ? (schema.enum?.[0] ?? item?.id ?? randomUUID()) : segment}`;
  }
  return { address, item };
}
