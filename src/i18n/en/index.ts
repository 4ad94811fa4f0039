// Each export is an i18next namespace.
export { common } from './common';
export { map } from './map';
export { wording } from './wording';
export { speech } from './speech';
