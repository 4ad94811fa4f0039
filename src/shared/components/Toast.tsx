import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { radii, sizes, spacing, themeColor, type Tone } from '../constants/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { TONE_ICONS } from './Notice';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string, tone?: Tone) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a short confirmation. An error that needs action is a `Notice`. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside a ToastProvider.');
  }
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'good') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Position
          key={toast.message}
          startOffset={spacing.lg}
          style={{ marginBottom: insets.bottom }}
        >
          <Bubble>
            <Icon name={TONE_ICONS[toast.tone]} color={toast.tone} size={20} />
            <Text variant="captionStrong">{toast.message}</Text>
          </Bubble>
        </Position>
      )}
    </ToastContext>
  );
}

/** Sits above a screen's pinned action. */
const Position = styled(SlideIn)`
  position: absolute;
  right: ${spacing.md}px;
  bottom: ${sizes.drivingTouchTarget + spacing.xl}px;
  left: ${spacing.md}px;
  align-items: center;
  pointer-events: none;
`;

const Bubble = styled(Row)`
  max-width: 100%;
  min-height: ${sizes.touchTarget}px;
  padding: ${spacing.sm}px ${spacing.md}px;
  border: 1px solid ${themeColor('controlBorder')};
  border-radius: ${radii.sheet}px;
  background-color: ${themeColor('raised')};
`;
