import { openDemo } from '@belfry/dev/demo/demo';
import { fillTown } from '@belfry/dev/demo/fillTown';
import { itemsAt, locate, readOperations, sampleOf } from '@belfry/dev/testing/openapi';
import { test, townFor } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const DEEP = '['.repeat(20_000) + ']'.repeat(20_000);
const BAD_BODIES = ['', 'null', '[]', '{"a":', '{"__proto__":{"id":1}}', DEEP];
const BAD_TEXTS = ['a\0b', "\ud800'; --%_\\", '9'.repeat(3000), '0000-00-00', '9999-12-31T23:59:59Z'];
const BAD_NUMBERS = [-1, 0.5, 2 ** 53];
const cursorOf = (parts) => Buffer.from(JSON.stringify(parts)).toString('base64url');
const BAD_CURSORS = [1, 2, 3, 4].map((length) => cursorOf(Array(length).fill('x')));
const LYING_FILES = [
  '',
  '\xff\xd8\xff\xe0 no picture',
  '%PDF-',
  'PK\x03\x04 no zip',
  'BEGIN:VCALENDAR',
  '{"type":',
  '\0\0\0',
];

/** A value with one part at a time replaced by something wrong. */
function* spoiled(value, schema = {}) {
  const type = [schema.type ?? typeof value].flat()[0];
  yield* [null, type === 'object' ? 'text' : { a: [] }];
  if (type === 'string' && !schema.enum) yield* BAD_TEXTS;
  if (type === 'number' || type === 'integer') yield* BAD_NUMBERS;
  if (type === 'array') {
    const [first = sampleOf(schema.items ?? {}), ...rest] = Array.isArray(value) ? value : [];
    yield* [[], [first, first]];
    for (const item of spoiled(first, schema.items)) yield [item, ...rest];
  }
  for (const [name, property] of Object.entries(schema.properties ?? {})) {
    for (const part of spoiled(value?.[name], property)) yield { ...value, [name]: part };
  }
}

async function* badRequestsTo(operation, client) {
  const { address, item } = await locate(client, operation);
  const { 'application/json': json, 'multipart/form-data': upload } = operation.requestBody?.content ?? {};
  // A stored item's own values get past the rules that a schema cannot state.
  const good = json && { ...sampleOf(json.schema), ...(item ?? (await itemsAt(client, address))[0]) };
  const body = JSON.stringify(good);
  const parameters = operation.parameters ?? [];
  const query = Object.fromEntries(
    parameters
      .filter((one) => one.in === 'query' && one.required)
      .map((one) => [one.name, sampleOf(one.schema)]),
  );

  for (const { name, in: place } of parameters) {
    const position = operation.path.split('/').indexOf(`{${name}}`);
    for (const text of name === 'cursor'
      ? BAD_CURSORS
      : place === 'path'
        ? ['a\0b', '%']
        : [...BAD_TEXTS, '-1']) {
      const path = place === 'path' ? address.split('/').with(position, encodeURI(text)).join('/') : address;
      yield [`${path}?${new URLSearchParams({ ...query, [name]: text })}`, body];
    }
  }
  for (const value of json ? spoiled(good, json.schema) : []) yield [address, JSON.stringify(value)];
  for (const text of json ? BAD_BODIES : []) yield [address, text];
  for (const content of upload ? LYING_FILES : []) {
    const form = new FormData();
    form.append('file', new File([Buffer.from(content, 'latin1')], '../a\0.jpg', { type: 'image/jpeg' }));
    yield [address, form];
  }
  yield [`${address}?${new URLSearchParams(query)}`, body];
}

async function openDemoTown(town) {
  const demo = await openDemo(town.runtime, town.url);
  await fillTown(demo);
  return { ...demo, operations: await readOperations(demo.parent) };
}

test('no bad request to any route answers 500', { timeout: 300_000 }, async () => {
  const town = await townFor({ settings: { TRUSTED_PROXY_HOPS: '1' } });
  const { staff, parent, operations } = await openDemoTown(town);
  const failures = [];
  let count = 0;
  // Deleting comes last, and signing out after that, so that the other routes find their items and their caller.
  const lateness = ({ method, path }) =>
    method === 'DELETE' ? 1 + Number(/auth|privacy|team/.test(path)) : 0;
  for (const operation of operations.toSorted((one, other) => lateness(one) - lateness(other))) {
    const client = operation['x-access'] === 'staff' ? staff : parent;
    for await (const [path, body] of badRequestsTo(operation, client)) {
      const headers = { 'X-Forwarded-For': `2001:db8:${(count += 1).toString(16)}::1` };
      const { status } = await client.fetch(path, { method: operation.method, body, headers });
      if (status >= 500)
        failures.push(`${operation.method} ${path.slice(0, 120)} ${String(body).slice(0, 300)}`);
    }
  }
  expect(failures).toEqual([]);
  expect(count).toBeGreaterThan(10 * operations.length);
});

test("no route gives one device or parent another's items", async ({ town }) => {
  const { parent, operations } = await openDemoTown(town);
  const stranger = await town.signedIn('parent', 'stranger@home.example');
  const personal = operations.filter((operation) => ['device', 'user'].includes(operation['x-access']));
  const lists = personal.filter(({ method, path }) => method === 'GET' && !path.includes('{'));
  const tried = [];
  for (const operation of personal.filter(({ path }) =>
    lists.some((list) => path.startsWith(`${list.path}/{`)),
  )) {
    const { address, item } = await locate(parent, operation);
    if (!item) continue;
    const schema = operation.requestBody?.content['application/json']?.schema;
    const { status } = await stranger.fetch(address, {
      method: operation.method,
      body: schema && JSON.stringify(sampleOf(schema)),
    });
    expect(status, `${operation.method} ${operation.path}`).toBe(404);
    expect(await itemsAt(stranger, operation.path.split('/{')[0])).toEqual([]);
    tried.push(operation.path.split('/')[3]);
  }
  expect(tried).toEqual(
    expect.arrayContaining(['messages', 'reports', 'invoices', 'my-requests', 'my-ideas']),
  );
});
