import type { LatLon } from '@spanwise/core';

/** What the preview server tells the page about the loaded roads and the demo fleet. */
export interface PreviewInfo {
  /** Keeps the browser's stored data apart for each development database. */
  storageName: string;
  roadsDescription: string;
  mapAttribution: string;
  startPosition: LatLon;
  suggestedDestinations: string[];
  logins: { role: string; email: string }[];
}

export interface SignInMail {
  email: string;
  code?: string;
}

/** While this cookie is `true`, the preview server drops the page's API connections. */
export const AIRPLANE_MODE_COOKIE = 'spanwiseAirplaneMode';
