import { useState } from 'react';

import { isRetryableError } from '../../api/errors';
import BottomSheet from '../../components/BottomSheet';
import InfoLine from '../../components/InfoLine';
import PeriodPicker from '../../components/PeriodPicker';
import SpaceBadge from '../../components/SpaceBadge';
import SubmitButton from '../../components/SubmitButton';
import TimelineBar from '../../components/TimelineBar';
import { useCreateReservationMutation } from '../../hooks/reservations';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useClientId } from '../../hooks/useClientId';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useWindowsQuery } from '../../hooks/windows';
import { reportSuccess } from '../../services/feedback';
import { closeSheet } from '../../stores/overlayStore';
import {
  getFreeIntervals,
  isPeriodFree,
  selectReservationPeriod,
} from '../../utils/reservationOptions';
import { formatNeighbourLine } from '../../utils/text';
import { formatRemainingPeriod } from '../../utils/timeFormat';
import { parsePeriod, serializePeriod } from '../../utils/timeSteps';
import JustTakenNotice from './JustTakenNotice';

export default function ReserveSheet({ initialWindow, initialPeriod = {} }) {
  const { space, owner } = initialWindow;
  const id = useClientId();
  const clock = useBuildingClock();
  const openTab = useOpenTab();
  const createReservation = useCreateReservationMutation();
  const liveWindow = useWindowsQuery().data?.find((window) => window.id === initialWindow.id) ?? {
    ...initialWindow,
    freeIntervals: [],
  };
  const liveIntervals = getFreeIntervals(liveWindow, clock.now);

  // The selection comes from the window as the user saw it. A live update can mark it as taken,
  // but never moves it to another time just before the tap.
  const [shownWindow, setShownWindow] = useState(initialWindow);
  const [choice, setChoice] = useState(initialPeriod);
  const selection = selectReservationPeriod(
    shownWindow.freeIntervals.map(parsePeriod),
    choice,
    clock.now,
  );

  const isSubmitted = createReservation.isPending || createReservation.isSuccess;
  const mayBeOwnReservation = isSubmitted || isRetryableError(createReservation.error);
  const isTaken =
    createReservation.error?.code === 'reservation_conflict' ||
    (!mayBeOwnReservation && !isPeriodFree(selection, liveIntervals, clock.now));

  function reserveSpace() {
    createReservation.mutate(
      { id, windowId: initialWindow.id, ...serializePeriod(selection, clock.now) },
      {
        onSuccess(reservation) {
          closeSheet();
          openTab('MyReservations');
          reportSuccess(
            `${space.label} is yours ${formatRemainingPeriod(parsePeriod(reservation), clock)}`,
          );
        },
      },
    );
  }

  function showRemainingTime() {
    createReservation.reset();
    setShownWindow(liveWindow);
    setChoice({});
  }

  const footer = isTaken ? (
    <JustTakenNotice hasFreeTime={liveIntervals.length > 0} onShowFreeTime={showRemainingTime} />
  ) : (
    <SubmitButton
      label={`Reserve ${formatRemainingPeriod(selection, clock)}`}
      error={createReservation.error}
      isLoading={isSubmitted}
      onPress={reserveSpace}
    />
  );
  return (
    <BottomSheet
      leading={<SpaceBadge label={space.label} />}
      title={`Reserve ${space.label}`}
      subtitle={formatNeighbourLine(owner)}
      isSubmitting={isSubmitted}
      footer={footer}
    >
      {space.note && <InfoLine text={space.note} />}
      <TimelineBar window={liveWindow} selection={isTaken ? null : selection} />
      {!isTaken && (
        <PeriodPicker
          title="How long?"
          selection={selection}
          choice={choice}
          isDisabled={isRetryableError(createReservation.error)}
          onChange={setChoice}
        />
      )}
    </BottomSheet>
  );
}
