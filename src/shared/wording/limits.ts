import {
  formatDimension,
  formatMass,
  toDisplayMass,
  type MeasureRole,
  type StructureFields,
  type UnitSystem,
} from '@spanwise/core';
import { i18n } from '../../i18n';

const MEASURED_RULES = ['height', 'width', 'length', 'mass', 'axle_load', 'axle_count'] as const;
export type MeasuredRule = (typeof MEASURED_RULES)[number];

const POUNDS_PER_SHORT_TON = 2000;

/** The props of a `LimitRoundel`. */
export interface LimitSign {
  figure: string;
  unit?: string;
  accessibilityLabel: string;
}

export function isMeasuredRule(rule: string): rule is MeasuredRule {
  return MEASURED_RULES.some(measuredRule => measuredRule === rule);
}

function isMassRule(rule: MeasuredRule): boolean {
  return rule === 'mass' || rule === 'axle_load';
}

export function formatRuleValue(
  rule: MeasuredRule,
  value: number,
  units: UnitSystem,
  role: MeasureRole,
): string {
  if (rule === 'axle_count') {
    return String(value);
  }
  return isMassRule(rule) ? formatMass(value, units, role) : formatDimension(value, units, role);
}

export function getSignText(
  rule: MeasuredRule,
  value: number,
  units: UnitSystem,
): Pick<LimitSign, 'figure' | 'unit'> {
  if (isMassRule(rule) && units === 'imperial') {
    // Pounds do not fit a roundel, and US bridge signs are posted in short tons.
    const pounds = toDisplayMass(value, units, 'limit').amount;
    const shortTons = Math.floor((pounds * 10) / POUNDS_PER_SHORT_TON) / 10;
    return { figure: String(shortTons), unit: i18n.t('wording:shortTons') };
  }
  const [figure, unit] = formatRuleValue(rule, value, units, 'limit').split(' ');
  return { figure, unit };
}

export function getLimitSign(rule: MeasuredRule, value: number, units: UnitSystem): LimitSign {
  const valueText = formatRuleValue(rule, value, units, 'limit');
  const accessibilityLabel = `${i18n.t(`wording:limits.${rule}`)} ${valueText}`;
  return { ...getSignText(rule, value, units), accessibilityLabel };
}

/** The clearance first, then the mass limit. */
export function getStructureSigns(
  { maxHeightM, maxMassT }: Pick<StructureFields, 'maxHeightM' | 'maxMassT'>,
  units: UnitSystem,
): LimitSign[] {
  const signs: LimitSign[] = [];
  if (maxHeightM !== null) {
    signs.push(getLimitSign('height', maxHeightM, units));
  }
  if (maxMassT !== null) {
    signs.push(getLimitSign('mass', maxMassT, units));
  }
  return signs;
}
