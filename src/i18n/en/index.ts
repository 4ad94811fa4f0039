// Each export is an i18next namespace.
export { common } from './common';
export { crash } from './crash';
export { home } from './home';
export { map } from './map';
export { navigate } from './navigate';
export { plan } from './plan';
export { routeDetail } from './routeDetail';
export { signIn } from './signIn';
export { speech } from './speech';
export { wording } from './wording';
export { offline } from './offline';
export { device } from './device';
