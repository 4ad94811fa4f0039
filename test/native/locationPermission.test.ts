import { expect, test } from 'vitest';
import {
  createAndroidLocationPermission,
  createIosLocationPermission,
} from '../../src/native/locationPermission';

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])('Android: fine %s and coarse %s is %s', async (fine, coarse, expected) => {
  const permission = createAndroidLocationPermission({
    requestMultiple: async () => ({
      'android.permission.ACCESS_FINE_LOCATION': fine,
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
    }),
  });
  expect(await permission.requestAccess()).toBe(expected);
});

test.each([
  ['granted', 'full', 'granted'],
  ['granted', 'reduced', 'approximate'],
  ['unavailable', 'reduced', 'blocked'],
])('iOS: %s with %s accuracy is %s', async (status, accuracy, expected) => {
  const permission = createIosLocationPermission({
    check: async () => status,
    checkLocationAccuracy: async () => accuracy,
  });
  expect(await permission.getStatus()).toBe(expected);
});
