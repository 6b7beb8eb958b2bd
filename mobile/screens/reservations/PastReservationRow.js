import { memo } from 'react';

import Row from '../../components/Row';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { formatPastStatus } from '../../utils/reservationGroups';
import { formatPeriodTitle } from '../../utils/timeFormat';
import { parsePeriod } from '../../utils/timeSteps';

function PastReservationRow({ reservation }) {
  const period = formatPeriodTitle(parsePeriod(reservation), useBuildingClock());
  return (
    <Row
      isEmphasized
      title={reservation.space.label}
      detail={period}
      value={formatPastStatus(reservation)}
    />
  );
}

export default memo(PastReservationRow);
