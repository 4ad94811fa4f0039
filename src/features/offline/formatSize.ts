import { i18n } from '../../i18n';

/** Uses decimal units, as the storage settings of both phone systems do. */
export function formatSize(sizeBytes: number): string {
  if (sizeBytes >= 1e9) {
    return i18n.t('offline:gigabytes', { size: (sizeBytes / 1e9).toFixed(1) });
  }
  if (sizeBytes >= 1e6) {
    return i18n.t('offline:megabytes', { size: (sizeBytes / 1e6).toFixed(1) });
  }
  return i18n.t('offline:kilobytes', { size: Math.ceil(sizeBytes / 1e3) });
}
