import { expect, it } from 'vitest';
import { parseSettings, parseStorageSettings } from '../src/settings.ts';

const DATABASE_URL = 'postgres://user:password@127.0.0.1/spanwise';
const REQUIRED = { DATABASE_URL, SMTP_URL: 'smtp://127.0.0.1:25', MAIL_FROM: 'app@example.com' };

it('defaults to loopback, with US corridors off and no trusted proxy', () => {
  expect(parseSettings(REQUIRED)).toMatchObject({
    host: '127.0.0.1',
    regionFlags: { usCorridors: false },
    trustedProxyCount: 0,
  });
});

it.each([
  ['true', true],
  ['false', false],
  ['', false],
])('reads US_CORRIDORS_ENABLED=%s', (value, usCorridors) => {
  const { regionFlags } = parseSettings({ ...REQUIRED, US_CORRIDORS_ENABLED: value });
  expect(regionFlags).toEqual({ usCorridors });
});

it.each([
  ['DATABASE_URL', undefined],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', undefined],
  ['PORT', 'eighty'],
  ['US_CORRIDORS_ENABLED', 'perhaps'],
])('names %s when its value is %s', (name, value) => {
  expect(() => parseSettings({ ...REQUIRED, [name]: value })).toThrow(name);
});

it('needs no mail settings for an import', () => {
  expect(parseStorageSettings({ DATABASE_URL }).databaseUrl).toBe(DATABASE_URL);
});
