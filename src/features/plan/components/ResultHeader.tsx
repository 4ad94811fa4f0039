import { useTranslation } from 'react-i18next';
import { Column, IconButton, IconDisc, Row, Text } from '../../../shared/components';
import { MAX_OVERLAY_FONT_SCALE } from '../../../shared/constants/theme';
import { useActiveSelection } from '../hooks/useActiveSelection';

interface ResultHeaderProps {
  title: string;
  isCompliant: boolean;
  onChangeInputs: () => void;
}

/** States the outcome with the vehicle and permit that it holds for. */
export function ResultHeader({ title, isCompliant, onChangeInputs }: ResultHeaderProps) {
  const { t } = useTranslation('plan');
  const { vehicle, permit } = useActiveSelection();
  return (
    <Row>
      <IconDisc
        name={isCompliant ? 'shield-check' : 'sign-caution'}
        tone={isCompliant ? 'good' : 'danger'}
        size={40}
      />
      <Column $fill $gap="none">
        <Text
          role="heading"
          aria-live="polite"
          variant="heading"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        >
          {vehicle?.label} · {permit?.reference}
        </Text>
      </Column>
      <IconButton
        icon="tune-variant"
        color="accent"
        accessibilityLabel={t('results.change')}
        onPress={onChangeInputs}
      />
    </Row>
  );
}
