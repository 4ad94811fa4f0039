import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { spacing, themeColor } from '../constants/theme';

interface ModalLayerProps extends PropsWithChildren {
  isVisible: boolean;
  position: 'center' | 'flex-end';
  onDismiss: () => void;
}

/** A scrim over the whole app. A tap on it, or Android's back button, calls `onDismiss`. */
export function ModalLayer({ isVisible, position, onDismiss, children }: ModalLayerProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <Scrim
        behavior="padding"
        style={{ justifyContent: position, paddingTop: insets.top + spacing.lg }}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        {children}
      </Scrim>
    </Modal>
  );
}

const Scrim = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${themeColor('scrim')};
`;
