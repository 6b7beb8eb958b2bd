import { useState } from 'react';

import BottomSheet from '../../components/BottomSheet';
import PeriodPicker from '../../components/PeriodPicker';
import SpaceBadge from '../../components/SpaceBadge';
import SubmitButton from '../../components/SubmitButton';
import TimelineBar from '../../components/TimelineBar';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useUpdateWindowMutation } from '../../hooks/windows';
import { completeSheet } from '../../services/feedback';
import { selectWindowEnd } from '../../utils/shareOptions';
import { formatTime } from '../../utils/timeFormat';
import { serializeTime } from '../../utils/timeSteps';
import ReservationWarningDialog from './ReservationWarningDialog';
import { useConfirmableWrite } from './useConfirmableWrite';

export default function ChangeTimeSheet({ space }) {
  const clock = useBuildingClock();
  const updateWindow = useUpdateWindowMutation();
  const [choice, setChoice] = useState({});
  const { window } = space;
  const currentEndAt = Date.parse(window.endAt);
  const selection = selectWindowEnd(window, choice, clock.now);
  const newEnd = formatTime(selection.endAt, clock);

  async function changeTime(confirmedReservationIds) {
    await updateWindow.mutateAsync({
      id: window.id,
      endAt: serializeTime(selection.endAt),
      confirmedReservationIds,
    });
    completeSheet(`${space.label} is shared until ${newEnd}`);
  }

  const submitProps = useConfirmableWrite({
    sendWrite: changeTime,
    renderDialog: (details) => (
      <ReservationWarningDialog
        title={`Share only until ${newEnd}?`}
        message={`${space.label} is reserved past that time.`}
        initialDetails={details}
        confirmLabel="Change time"
        onConfirm={changeTime}
      />
    ),
  });

  return (
    <BottomSheet
      leading={<SpaceBadge label={space.label} />}
      title="Change time"
      subtitle={`${space.label} is shared until ${formatTime(currentEndAt, clock)}`}
      isSubmitting={submitProps.isLoading}
      footer={
        <SubmitButton
          label={`Share until ${newEnd}`}
          isDisabled={selection.endAt === currentEndAt}
          {...submitProps}
        />
      }
    >
      <TimelineBar window={window} />
      <PeriodPicker
        title="When are you back?"
        selection={selection}
        choice={choice}
        onChange={setChoice}
      />
    </BottomSheet>
  );
}
