import { memo } from 'react';

import Card from '../../components/Card';
import InfoLine from '../../components/InfoLine';
import SpaceSummary from '../../components/SpaceSummary';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { openSheet } from '../../stores/overlayStore';
import { formatNeighbour, formatNeighbourLine } from '../../utils/text';
import { formatPeriodTitle } from '../../utils/timeFormat';
import { parsePeriod } from '../../utils/timeSteps';
import ReservationSheet from './ReservationSheet';

function UpcomingReservationCard({ reservation }) {
  const { space, owner } = reservation;
  const title = formatPeriodTitle(parsePeriod(reservation), useBuildingClock());
  return (
    <Card
      label={`${space.label}, ${title}, from ${formatNeighbour(owner)}`}
      onPress={() => openSheet(<ReservationSheet initialReservation={reservation} />)}
    >
      <SpaceSummary
        hasChevron
        label={space.label}
        title={title}
        detail={formatNeighbourLine(owner)}
      />
      {space.note && <InfoLine text={space.note} />}
    </Card>
  );
}

export default memo(UpcomingReservationCard);
