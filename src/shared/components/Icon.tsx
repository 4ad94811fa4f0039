import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import styled, { useTheme } from 'styled-components/native';
import { radii, toTint, type ColorRole, type Tone } from '../constants/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone = 'accent', size = 44 }: IconDiscProps) {
  return (
    <Disc $tone={tone} $size={size}>
      <Icon name={name} color={tone} size={Math.round(size * 0.54)} />
    </Disc>
  );
}

const Disc = styled.View<{ $tone: Tone; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme, $tone }) => toTint(theme.colors[$tone])};
`;
