import type { Role } from '@spanwise/core';
import { i18n } from '../../../i18n';

const ROLES: Role[] = ['driver', 'manager'];

export const ROLE_OPTIONS = ROLES.map(value => ({
  value,
  title: i18n.t(`users:roles.${value}.title`),
  subtitle: i18n.t(`users:roles.${value}.subtitle`),
}));
