import styled from 'styled-components/native';
import { Column } from '../../../shared/components';
import { spacing } from '../../../shared/constants/theme';
import { ResumeTripCard } from '../../navigate/components/ResumeTripCard';
import { DownloadedRoutes } from '../../offline/components/DownloadedRoutes';
import { SetupCard } from './SetupCard';

/** The cards above Home's buttons. They scroll when they do not all fit. */
export function HomeCards() {
  return (
    <Scroll>
      <Cards>
        <ResumeTripCard />
        <SetupCard />
        <DownloadedRoutes />
      </Cards>
    </Scroll>
  );
}

/** Extends beyond the cards, so that it does not clip their glow. */
const Scroll = styled.ScrollView`
  margin: -${spacing.sm}px;
`;

const Cards = styled(Column)`
  padding: ${spacing.sm}px;
`;
