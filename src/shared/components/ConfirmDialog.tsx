import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { radii, spacing, themeColor } from '../constants/theme';
import { Button } from './Button';
import { Column } from './layout';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface ConfirmDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** `children` are shown below `message`. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <ModalLayer isVisible={props.isVisible} position="center" onDismiss={props.onCancel}>
      <Dialog $gap="lg">
        <ScrollView keyboardShouldPersistTaps="handled">
          <Column>
            <Text role="heading" variant="heading">
              {props.title}
            </Text>
            {props.message ? <Text color="secondary">{props.message}</Text> : null}
            {props.children}
          </Column>
        </ScrollView>
        <Column>
          <Button
            label={props.confirmLabel}
            variant={props.isDestructive ? 'danger' : 'primary'}
            isLoading={props.isLoading}
            onPress={props.onConfirm}
          />
          <Button
            label={props.cancelLabel ?? t('cancel')}
            variant="plain"
            onPress={props.onCancel}
          />
        </Column>
      </Dialog>
    </ModalLayer>
  );
}

const Dialog = styled(Column)`
  flex-shrink: 1;
  width: 88%;
  max-width: 400px;
  align-self: center;
  margin-bottom: ${spacing.xxl}px;
  padding: ${spacing.lg}px ${spacing.lg}px ${spacing.md}px;
  border: 1px solid ${themeColor('border')};
  border-radius: ${radii.sheet}px;
  background-color: ${themeColor('sheet')};
`;
