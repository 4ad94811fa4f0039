import type { PropsWithChildren } from 'react';
import { Column, Row, Text } from '../components';

/** About two lines on a small phone. */
const MAX_TITLE_LENGTH = 36;

/** The top of a detail screen. `children` are the record's badges. */
export function RecordHeading({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column>
      <Text
        role="heading"
        variant={title.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        selectable
      >
        {title}
      </Text>
      <Row $wrap $gap="xs" $align="flex-start">
        {children}
      </Row>
    </Column>
  );
}
