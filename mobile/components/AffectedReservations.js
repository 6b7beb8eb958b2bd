import { useBuildingClock } from '../hooks/useBuildingClock';
import { formatNeighbour } from '../utils/text';
import { formatPeriodTitle } from '../utils/timeFormat';
import { hasStarted, parsePeriod } from '../utils/timeSteps';
import BuildingTimeNote from './BuildingTimeNote';
import Row from './Row';
import RowGroup from './RowGroup';
import Section from './Section';

/** Names each neighbour whose reservation a change voids or, if in `shortenedIds`, shortens. */
export default function AffectedReservations({ reservations, shortenedIds = [] }) {
  const clock = useBuildingClock();
  if (reservations.length === 0) return null;

  function describeEffect(reservation) {
    if (shortenedIds.includes(reservation.id)) return 'Has to leave earlier';
    return hasStarted(reservation, clock.now) ? 'Has to move the car now' : 'Loses the reservation';
  }

  return (
    <Section title="Who is affected">
      <RowGroup fill="background">
        {reservations.map((reservation) => (
          <Row
            isEmphasized
            key={reservation.id}
            title={formatNeighbour(reservation.holder)}
            detail={`${formatPeriodTitle(parsePeriod(reservation), clock)}\n${describeEffect(reservation)}`}
          />
        ))}
      </RowGroup>
      <BuildingTimeNote />
    </Section>
  );
}
