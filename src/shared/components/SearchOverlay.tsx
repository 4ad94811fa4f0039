import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlassThemeProvider } from './GlassPanel';
import { BackButton } from './IconButton';
import { Column, Row } from './layout';
import { FormScreen } from './Screen';
import { SearchField } from './SearchField';

interface SearchOverlayProps extends PropsWithChildren, ComponentProps<typeof SearchField> {
  onClose: () => void;
}

/** A search page that covers a map. `children` are its results. */
export function SearchOverlay({ onClose, children, ...field }: SearchOverlayProps) {
  const header = (
    <Row $gap="xs">
      <BackButton onPress={onClose} />
      <Column $fill>
        <SearchField autoFocus {...field} />
      </Column>
    </Row>
  );
  return (
    <GlassThemeProvider>
      <View style={StyleSheet.absoluteFill}>
        <FormScreen header={header}>{children}</FormScreen>
      </View>
    </GlassThemeProvider>
  );
}
