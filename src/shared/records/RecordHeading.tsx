import type { PropsWithChildren } from 'react';
import { Column, Row, Text } from '../components';

/** The top of a detail screen. `children` are the record's badges. */
export function RecordHeading({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column>
      <Text role="heading" variant="title" selectable>
        {title}
      </Text>
      <Row $wrap $gap="xs" $align="flex-start">
        {children}
      </Row>
    </Column>
  );
}
