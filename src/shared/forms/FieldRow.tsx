import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../components';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Two controls of equal width, stacked when the system's text size is large. */
export function FieldRow({ children }: { children: [ReactNode, ReactNode] }) {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_TWO_COLUMN_FONT_SCALE) {
    return <Column $gap="md">{children}</Column>;
  }
  return (
    <Row $gap="md" $align="flex-start">
      <Column $fill>{children[0]}</Column>
      <Column $fill>{children[1]}</Column>
    </Row>
  );
}
