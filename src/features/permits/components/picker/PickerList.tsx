import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { sizes, spacing } from '../../../../shared/constants/theme';

export function PickerList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    padding: spacing.md,
    paddingTop: spacing.sm,
  },
});
