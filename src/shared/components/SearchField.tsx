import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { spacing, themeColor } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { BareTextInput } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Also the placeholder. */
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  isLoading?: boolean;
  autoFocus?: boolean;
}

export function SearchField({
  accessibilityLabel,
  value,
  onChangeText,
  isLoading,
  autoFocus,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Box>
      <Icon name="magnify" color="accent" />
      <BareTextInput
        aria-label={accessibilityLabel}
        placeholder={accessibilityLabel}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
      />
      {isLoading && <ActivityIndicator color={colors.accent} />}
      {value !== '' && (
        <IconButton
          icon="close-circle"
          accessibilityLabel={t('clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </Box>
  );
}

const Box = styled(Row)`
  padding-left: ${spacing.md}px;
  border: 1px solid ${themeColor('controlBorder')};
  border-radius: ${({ theme }) => theme.buttonRadius}px;
  background-color: ${themeColor('surface')};
`;
