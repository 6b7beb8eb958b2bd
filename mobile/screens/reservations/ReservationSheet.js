import { useEffect } from 'react';

import BottomSheet from '../../components/BottomSheet';
import BuildingTimeNote from '../../components/BuildingTimeNote';
import InfoLine from '../../components/InfoLine';
import OfflineHint from '../../components/OfflineHint';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SpaceBadge from '../../components/SpaceBadge';
import { useReservationsQuery } from '../../hooks/reservations';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useIsOffline } from '../../stores/connectionStore';
import { closeSheet, openDialog, openSheet } from '../../stores/overlayStore';
import { formatNeighbour } from '../../utils/text';
import { formatPeriodTitle } from '../../utils/timeFormat';
import { parsePeriod } from '../../utils/timeSteps';
import CancelReservationDialog from './CancelReservationDialog';
import ExtendSheet from './ExtendSheet';
import { useAddToCalendar } from './useAddToCalendar';

/** The details and actions of an upcoming reservation. It closes once that is no longer active. */
export default function ReservationSheet({ initialReservation }) {
  const liveReservation = useReservationsQuery().data?.find(
    ({ id }) => id === initialReservation.id,
  );
  const reservation = liveReservation ?? initialReservation;
  const clock = useBuildingClock();
  const isOffline = useIsOffline();
  const addToCalendar = useAddToCalendar(reservation);
  const { space, owner } = reservation;
  const isActive = liveReservation?.status === 'active';

  useEffect(() => {
    if (!isActive) closeSheet();
  }, [isActive]);

  return (
    <BottomSheet
      leading={<SpaceBadge label={space.label} />}
      title={formatPeriodTitle(parsePeriod(reservation), clock)}
      subtitle={`${space.label}, from ${formatNeighbour(owner)}`}
    >
      {space.note && <InfoLine text={space.note} />}
      <BuildingTimeNote />
      <RowGroup fill="background">
        <Row
          icon="flag-outline"
          title="Change end time"
          isDisabled={isOffline}
          onPress={() => openSheet(<ExtendSheet initialReservation={reservation} />)}
        />
        <Row icon="calendar-outline" title="Add to calendar" onPress={addToCalendar} />
        <Row
          isDestructive
          icon="close-circle-outline"
          title="Cancel reservation"
          isDisabled={isOffline}
          onPress={() => openDialog(<CancelReservationDialog reservation={reservation} />)}
        />
      </RowGroup>
      <OfflineHint />
    </BottomSheet>
  );
}
