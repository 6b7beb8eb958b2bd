import { memo } from 'react';

import Avatar from '../../components/Avatar';
import Row from '../../components/Row';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { formatNeighbourLine } from '../../utils/text';
import { formatPeriodTitle } from '../../utils/timeFormat';
import { parsePeriod } from '../../utils/timeSteps';

function SpaceReservationRow({ reservation, status }) {
  const period = formatPeriodTitle(parsePeriod(reservation), useBuildingClock());
  const { holder } = reservation;
  return (
    <Row
      isEmphasized
      leading={<Avatar name={holder?.displayName} icon="person-outline" />}
      title={formatNeighbourLine(holder)}
      detail={status ? `${period} · ${status}` : period}
    />
  );
}

export default memo(SpaceReservationRow);
