import { createContext, useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../constants/theme';

/** The minimum width and height of the controls below its provider. */
export const TouchTargetContext = createContext<number>(sizes.touchTarget);

interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labeled, a full touch target, and dimmed while pressed. */
export function Touchable({ accessibilityLabel, style, role = 'button', ...rest }: TouchableProps) {
  const minSize = useContext(TouchTargetContext);
  const targetStyle = { minWidth: minSize, minHeight: minSize };
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      style={({ pressed }) => [targetStyle, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
