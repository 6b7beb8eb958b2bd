import { useState } from 'react';

import BottomSheet from '../../components/BottomSheet';
import InfoLine from '../../components/InfoLine';
import Notice from '../../components/Notice';
import PeriodPicker from '../../components/PeriodPicker';
import SpaceBadge from '../../components/SpaceBadge';
import SubmitButton from '../../components/SubmitButton';
import { useReservationsQuery, useUpdateReservationMutation } from '../../hooks/reservations';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { completeSheet } from '../../services/feedback';
import { selectExtension } from '../../utils/reservationOptions';
import { formatTime } from '../../utils/timeFormat';
import { serializeTime } from '../../utils/timeSteps';

export default function ExtendSheet({ initialReservation }) {
  const { id, space } = initialReservation;
  const clock = useBuildingClock();
  const updateReservation = useUpdateReservationMutation();
  const liveReservation = useReservationsQuery().data?.find((reservation) => reservation.id === id);
  const [choice, setChoice] = useState({});

  // Only the limit follows live updates. The chips count from the end that the user saw, so a
  // retry does not extend twice.
  const maxEndAt = liveReservation?.maxEndAt ?? initialReservation.maxEndAt;
  const selection = selectExtension({ ...initialReservation, maxEndAt }, choice, clock.now);
  const currentEndAt = Date.parse(initialReservation.endAt);
  const newEnd = formatTime(selection.endAt, clock);

  function changeEnd() {
    updateReservation.mutate(
      { id, endAt: serializeTime(selection.endAt) },
      { onSuccess: () => completeSheet(`${space.label} is yours until ${newEnd}`) },
    );
  }

  return (
    <BottomSheet
      leading={<SpaceBadge label={space.label} />}
      title={`Extend ${space.label}`}
      subtitle={`Yours until ${formatTime(currentEndAt, clock)}`}
      isSubmitting={updateReservation.isPending}
      footer={
        <SubmitButton
          label={`Keep until ${newEnd}`}
          error={updateReservation.error}
          isLoading={updateReservation.isPending}
          isDisabled={selection.endAt === currentEndAt}
          onPress={changeEnd}
        />
      }
    >
      {selection.maxEndAt > currentEndAt ? (
        <InfoLine text={`The space is free until ${formatTime(selection.maxEndAt, clock)}.`} />
      ) : (
        <Notice
          tone="warning"
          message="The space isn't free after your reservation. You can only end earlier."
        />
      )}
      <PeriodPicker
        title="How much longer?"
        selection={selection}
        choice={choice}
        onChange={setChoice}
      />
    </BottomSheet>
  );
}
