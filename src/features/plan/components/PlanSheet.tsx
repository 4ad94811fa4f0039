import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, MapSheet } from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';

interface PlanSheetProps extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
}

/** Only `children` scroll. */
export function PlanSheet({ header, footer, children }: PlanSheetProps) {
  return (
    <MapSheet>
      {header}
      <FullWidthScroll keyboardShouldPersistTaps="handled">
        <Content>{children}</Content>
      </FullWidthScroll>
      {footer}
    </MapSheet>
  );
}

const FullWidthScroll = styled.ScrollView`
  margin: 0px -${spacing.md}px;
`;

const Content = styled(Column)`
  padding: 0px ${spacing.md}px ${spacing.xs}px;
`;
