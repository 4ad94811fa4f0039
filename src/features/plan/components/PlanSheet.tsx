import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Column, MapSheet } from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';

interface PlanSheetProps extends PropsWithChildren {
  header?: ReactNode;
  footer?: ReactNode;
}

/** Leaves part of the map visible. Only `children` scroll. */
export function PlanSheet({ header, footer, children }: PlanSheetProps) {
  return (
    <Sheet>
      {header}
      <FullWidthScroll>
        <Content>{children}</Content>
      </FullWidthScroll>
      {footer}
    </Sheet>
  );
}

const Sheet = styled(MapSheet)`
  max-height: 56%;
`;

const FullWidthScroll = styled.ScrollView`
  margin: 0px -${spacing.md}px;
`;

const Content = styled(Column)`
  padding: 0px ${spacing.md}px ${spacing.xs}px;
`;
