import { i18n } from '../../../i18n';
import type { DescribedOption } from '../../../shared/forms';

const t = i18n.getFixedT(null, 'vehicles', 'dangerousGoods');

const DG_CLASSES = ['1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;

/** The API accepts any text as a class, such as the division "2.1". */
export function describeDgClass(dgClass: string | null): DescribedOption {
  if (dgClass === null) {
    return { value: null, title: t('none') };
  }
  const knownClass = DG_CLASSES.find(candidate => candidate === dgClass);
  if (!knownClass) {
    return { value: dgClass, title: t('otherClass', { dgClass }) };
  }
  return {
    value: dgClass,
    title: t('className', { dgClass, name: t(`classes.${knownClass}.name`) }),
    subtitle: t(`classes.${knownClass}.examples`),
  };
}

export function listDgClassOptions(currentClass: string | null): DescribedOption[] {
  return [...new Set([null, ...DG_CLASSES, currentClass])].map(describeDgClass);
}
