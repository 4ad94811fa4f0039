import { i18n } from '../../i18n';
import { isApiError } from '../services/ApiError';

/** Text for the user about any failure. A refusal keeps the backend's own explanation. */
export function formatError(error: unknown): string {
  if (!isApiError(error)) {
    return i18n.t('wording:errors.unknown');
  }
  const { kind, code, message } = error;
  const isRefusal =
    kind === 'invalid' || kind === 'conflict' || kind === 'rate_limited' || kind === 'unavailable';
  return isRefusal && code !== null ? message : i18n.t(`wording:errors.${kind}`);
}
