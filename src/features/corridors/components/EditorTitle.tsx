import type { Permit } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { BackButton, Column, GlassPanel, IconButton, Text } from '../../../shared/components';
import { MAX_OVERLAY_FONT_SCALE, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/navigation/stack';

export function EditorTitle({ permit, onUndo }: { permit: Permit; onUndo?: () => void }) {
  const { t } = useTranslation('corridors');
  const navigation = useAppNavigation();
  return (
    <Panel>
      <BackButton onPress={() => navigation.goBack()} />
      <Column $fill $gap="none">
        <Text
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        >
          {t('editor.title')}
        </Text>
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        >
          {permit.reference}
        </Text>
      </Column>
      {onUndo && (
        <IconButton
          icon="undo"
          color="accent"
          accessibilityLabel={t('editor.undo')}
          onPress={onUndo}
        />
      )}
    </Panel>
  );
}

const Panel = styled(GlassPanel)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.xs}px ${spacing.sm}px ${spacing.xs}px ${spacing.xs}px;
`;
