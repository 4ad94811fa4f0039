import { expect, test } from 'vitest';
import { readAppConfig } from '../../src/native/appConfig';

test('a debug build may use HTTP', () => {
  const config = readAppConfig({ API_URL: 'http://localhost:3000/' }, { isReleaseBuild: false });
  expect(config).toEqual({ apiUrl: 'http://localhost:3000', mapboxAccessToken: null });
});

test('a release build refuses HTTP', () => {
  expect(() => readAppConfig({ API_URL: 'http://api.example' }, { isReleaseBuild: true })).toThrow(
    'must start with https://',
  );
});

test('a secret Mapbox token is refused', () => {
  const config = { API_URL: 'https://api.example', MAPBOX_ACCESS_TOKEN: 'sk.example' };
  expect(() => readAppConfig(config, { isReleaseBuild: true })).toThrow('public token');
});
