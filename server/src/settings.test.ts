import { expect, test } from 'vitest';
import { readSettings } from './settings';
import { createAppLinks } from './web/appLinks';

const required = {
  DATABASE_URL: 'postgres://belfry@localhost/belfry',
  PUBLIC_URL: 'https://app.town.example/',
  APP_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Mairie de Valmont <hall@town.example>',
};

test('the required settings are enough, and a blank optional one counts as unset', () => {
  expect(readSettings({ ...required, IMAP_URL: '' })).toEqual({
    ...required,
    PUBLIC_URL: 'https://app.town.example',
    PORT: 3000,
    HOST: '127.0.0.1',
    TRUSTED_PROXY_HOPS: 0,
  });
});

test('every missing or bad setting is named, and no value is repeated', () => {
  const read = () =>
    readSettings({ ...required, DATABASE_URL: undefined, APP_SECRET: 'hunter2', PORT: 'eighty' });
  expect(read).toThrow(
    /^DATABASE_URL is not set\.\nAPP_SECRET must be at least 32[^\n]*\nPORT must be a port number\.$/,
  );
  expect(read).not.toThrow(/hunter2/);
});

test.for([
  ['PUBLIC_URL', 'https://town.example/app', 'must have no path'],
  ['PUBLIC_URL', 'town.example', 'must be an address'],
  ['DATABASE_URL', 'postgres://belfry:a#b@localhost/belfry', 'must have its password percent-encoded'],
  ['SMTP_URL', 'smtps://hall:12/34@mail.town.example', 'must have its password percent-encoded'],
  ['SMTP_URL', 'smtp:mail.town.example', 'must be an address'],
  ['PORT', '80.5', 'must be a port number'],
  ['TRUSTED_PROXY_HOPS', '-1', 'must be a whole number'],
])('%s=%s is refused in one sentence', ([name, value, reason]) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(new RegExp(`^${name} ${reason}.*$`));
});

test('a login may be an e-mail address', () => {
  const given = {
    SMTP_URL: 'smtps://hall@town.example:a%23b@mail.town.example:465',
    DATABASE_URL: 'postgres://localhost:5432/belfry?user=hall@town',
  };
  expect(readSettings({ ...required, ...given })).toMatchObject(given);
});

test("the app-link files name the town's apps", async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const links = createAppLinks(
    readSettings({
      ...required,
      IOS_APP_ID: 'ABCDE12345.fr.valmont.app',
      ANDROID_PACKAGE: 'fr.valmont.app',
      ANDROID_CERT_SHA256: fingerprint,
    }),
  );
  const read = async (name) => (await links.request(`/.well-known/${name}`)).json();
  expect((await read('apple-app-site-association')).applinks.details[0].appIDs).toEqual([
    'ABCDE12345.fr.valmont.app',
  ]);
  expect((await read('assetlinks.json'))[0].target).toMatchObject({
    package_name: 'fr.valmont.app',
    sha256_cert_fingerprints: [fingerprint],
  });
});
