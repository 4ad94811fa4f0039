import type { NativeConfig } from 'react-native-config';

export interface AppConfig {
  apiUrl: string;
  mapboxAccessToken: string | null;
}

/** Every value of .env.app is readable in the built app, so none may be a secret. */
export function readAppConfig(
  config: NativeConfig,
  { isReleaseBuild }: { isReleaseBuild: boolean },
): AppConfig {
  const apiUrl = (config.API_URL ?? '').replace(/\/+$/, '');
  const allowedSchemes = isReleaseBuild ? ['https://'] : ['https://', 'http://'];
  if (!allowedSchemes.some(scheme => apiUrl.startsWith(scheme))) {
    throw new Error(
      `API_URL in .env.app must start with ${allowedSchemes.join(' or ')}, but is "${apiUrl}".`,
    );
  }
  const mapboxAccessToken = config.MAPBOX_ACCESS_TOKEN || null;
  if (mapboxAccessToken && !mapboxAccessToken.startsWith('pk.')) {
    throw new Error(
      'MAPBOX_ACCESS_TOKEN in .env.app must be a public token, which starts with "pk.".',
    );
  }
  return { apiUrl, mapboxAccessToken };
}
