import type { FlatListProps } from 'react-native';
import { ContentList } from '../../../../shared/components';
import { spacing } from '../../../../shared/constants/theme';

const contentStyle = { paddingTop: spacing.sm };

export function PickerList<Item>(props: FlatListProps<Item>) {
  return <ContentList windowSize={5} contentContainerStyle={contentStyle} {...props} />;
}
