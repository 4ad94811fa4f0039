import type { ReactNode } from 'react';
import { Column, Row } from '../components';
import { useHasLargeText } from '../hooks/useHasLargeText';

/** Two controls of equal width, stacked when the system's text size is large. */
export function FieldRow({ children }: { children: [ReactNode, ReactNode] }) {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return <Column $gap="md">{children}</Column>;
  }
  return (
    <Row $gap="md" $align="flex-start">
      <Column $fill>{children[0]}</Column>
      <Column $fill>{children[1]}</Column>
    </Row>
  );
}
