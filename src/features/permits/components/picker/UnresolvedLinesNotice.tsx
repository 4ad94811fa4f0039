import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '../../../../shared/components';
import { FieldRow } from '../../../../shared/forms';
import type { ListEntry } from '../../utils/structureList';

const MAX_QUOTED_LINES = 10;

interface UnresolvedLinesNoticeProps {
  entries: readonly ListEntry[];
  onContinue: () => void;
  onReview: () => void;
}

/** Asks before pasted lines are left off the permit. */
export function UnresolvedLinesNotice({
  entries,
  onContinue,
  onReview,
}: UnresolvedLinesNoticeProps) {
  const { t } = useTranslation('permits', { keyPrefix: 'paste' });
  const quotedLines = entries.slice(0, MAX_QUOTED_LINES).map(({ text }) => t('line', { text }));
  return (
    <>
      <Notice
        tone="danger"
        title={t('skipTitle', { count: entries.length })}
        message={t('skipMessage')}
      >
        <Text variant="captionStrong" numberOfLines={3}>
          {quotedLines.join(', ')}
        </Text>
      </Notice>
      <FieldRow>
        <Button variant="danger" label={t('skipConfirm')} onPress={onContinue} />
        <Button label={t('skipCancel')} onPress={onReview} />
      </FieldRow>
    </>
  );
}
