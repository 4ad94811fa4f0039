import { useTranslation } from 'react-i18next';
import { LoadingState, Screen } from '../../../../shared/components';
import { ImportProgress } from './ImportProgress';

export function UploadScreen({
  fileName,
  sentFraction,
}: {
  fileName: string;
  sentFraction: number;
}) {
  const { t } = useTranslation('structureImport');
  const label = t(sentFraction < 1 ? 'sending' : 'saving');
  return (
    <Screen footer={<ImportProgress label={label} fraction={sentFraction} />}>
      <LoadingState message={t('importing', { name: fileName })} />
    </Screen>
  );
}
