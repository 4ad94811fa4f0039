import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useIsManager } from '../../../store/hooks';

export function NoLinesNotice({ onAddCorridor }: { onAddCorridor?: () => void }) {
  const { t } = useTranslation('permits');
  const isManager = useIsManager();
  return (
    <Notice
      tone="caution"
      title={t('noLines.title')}
      message={t(isManager ? 'noLines.manager' : 'noLines.driver')}
      action={
        onAddCorridor && {
          label: t('addCorridor'),
          icon: 'map-marker-path',
          onPress: onAddCorridor,
        }
      }
    />
  );
}
