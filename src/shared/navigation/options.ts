import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { flatTheme, fonts, textStyles } from '../constants/theme';

const { colors } = flatTheme;

export const navigationTheme: Theme = {
  dark: true,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
    bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.extraBold, fontWeight: 'normal' },
  },
};

export const defaultScreenOptions: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: colors.text,
  headerTitleStyle: {
    fontFamily: fonts.bold,
    fontSize: textStyles.heading.fontSize,
    // iOS selects the face by this weight. Android would look for a font file that does not exist.
    fontWeight: Platform.OS === 'ios' ? 'bold' : 'normal',
  },
};
