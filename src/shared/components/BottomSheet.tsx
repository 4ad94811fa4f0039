import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { radii, sizes, spacing, themeColor } from '../constants/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { ModalLayer } from './ModalLayer';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

/** A modal sheet with scrolling content, in the look of whatever renders it. */
export function BottomSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  footer,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer isVisible={isVisible} position="flex-end" onDismiss={onClose}>
      <Sheet startOffset={160} style={{ paddingBottom: insets.bottom }}>
        <Header>
          <Column $fill $gap="none">
            <Text role="heading" variant="heading" numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="secondary" numberOfLines={3}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <IconButton icon="close" accessibilityLabel={t('close')} onPress={onClose} />
        </Header>
        <ScrollView keyboardShouldPersistTaps="handled">
          <Content>{children}</Content>
        </ScrollView>
        {footer ? <Content>{footer}</Content> : null}
      </Sheet>
    </ModalLayer>
  );
}

const Sheet = styled(SlideIn)`
  flex-shrink: 1;
  width: 100%;
  max-width: ${sizes.maxContentWidth}px;
  align-self: center;
  border: 1px solid ${themeColor('border')};
  border-bottom-width: 0px;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${themeColor('sheet')};
`;

const Header = styled(Row)`
  padding: ${spacing.md}px ${spacing.sm}px ${spacing.xs}px ${spacing.md}px;
`;

const Content = styled(Column)`
  padding: ${spacing.sm}px ${spacing.md}px ${spacing.md}px;
`;
