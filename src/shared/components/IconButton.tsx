import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { glowStyle, radii, sizes, themeColor, type ColorRole } from '../constants/theme';
import { GlassThemeProvider } from './GlassPanel';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorRole;
}

/** A bare icon, for headers, rows and fields. */
export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'secondary',
}: IconButtonProps) {
  return (
    <Target accessibilityLabel={accessibilityLabel} onPress={() => onPress()}>
      <Icon name={icon} color={color} />
    </Target>
  );
}

/** For a screen that has no stack header. */
export function BackButton({ onPress }: Pick<IconButtonProps, 'onPress'>) {
  const { t } = useTranslation();
  return (
    <IconButton icon="arrow-left" color="text" accessibilityLabel={t('back')} onPress={onPress} />
  );
}

/** A round glass button over a map. Set `isLarge` for use while driving. */
export function MapButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'accent',
  isLarge = false,
}: IconButtonProps & { isLarge?: boolean }) {
  return (
    <GlassThemeProvider>
      <GlassDisc
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress()}
        style={glowStyle}
        $color={color}
        $size={isLarge ? sizes.drivingTouchTarget : sizes.touchTarget}
      >
        <Icon name={icon} color={color} size={isLarge ? 28 : 24} />
      </GlassDisc>
    </GlassThemeProvider>
  );
}

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;

const GlassDisc = styled(Target)<{ $color: ColorRole; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border: 1.5px solid ${({ theme, $color }) => theme.colors[$color]};
  border-radius: ${radii.pill}px;
  background-color: ${themeColor('page')};
`;
