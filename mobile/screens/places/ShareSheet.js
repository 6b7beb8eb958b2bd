import { useState } from 'react';

import { isRetryableError } from '../../api/errors';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ChipGrid from '../../components/ChipGrid';
import ConfirmDialog from '../../components/ConfirmDialog';
import PeriodPicker from '../../components/PeriodPicker';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SpaceBadge from '../../components/SpaceBadge';
import SubmitButton from '../../components/SubmitButton';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useClientId } from '../../hooks/useClientId';
import { useCreateWindowMutation } from '../../hooks/windows';
import { completeSheet } from '../../services/feedback';
import { openSheet } from '../../stores/overlayStore';
import { selectSharePeriod } from '../../utils/shareOptions';
import { formatNeighbour } from '../../utils/text';
import { formatIsoDate, formatRemainingPeriod } from '../../utils/timeFormat';
import { parsePeriod, serializePeriod } from '../../utils/timeSteps';
import ScheduleSheet from './ScheduleSheet';
import { useConfirmableWrite } from './useConfirmableWrite';

/** Shares one of `spaces`. An offer passes the `requester` and the period that they asked for. */
export default function ShareSheet({ spaces, initialPeriod = {}, requester }) {
  const id = useClientId();
  const clock = useBuildingClock();
  const createWindow = useCreateWindowMutation();
  const [space, setSpace] = useState(spaces[0]);
  const [choice, setChoice] = useState(initialPeriod);
  const selection = selectSharePeriod(space, choice, clock);

  async function shareSpace(confirmedDisplacedDates) {
    const window = await createWindow.mutateAsync({
      id,
      spaceId: space.id,
      confirmedDisplacedDates,
      ...serializePeriod(selection, clock.now),
    });
    completeSheet(`${space.label} is shared ${formatRemainingPeriod(parsePeriod(window), clock)}`);
  }

  const submitProps = useConfirmableWrite({
    sendWrite: shareSpace,
    unconfirmedCode: 'displaced_dates_unconfirmed',
    renderDialog: ({ displacedDates }) => (
      <ConfirmDialog
        title="Replace scheduled days?"
        message="This share replaces the days below. Your weekly schedule resumes afterwards."
        confirmLabel="Replace and share"
        confirmVariant="primary"
        onConfirm={() => shareSpace(displacedDates)}
      >
        <RowGroup fill="background">
          {displacedDates.map((date) => (
            <Row key={date} icon="calendar-outline" title={formatIsoDate(date)} />
          ))}
        </RowGroup>
      </ConfirmDialog>
    ),
  });
  const isRetry = isRetryableError(submitProps.error);

  return (
    <BottomSheet
      leading={<SpaceBadge label={space.label} />}
      title={`Share ${space.label}`}
      subtitle={
        requester ? `Asked for by ${formatNeighbour(requester)}` : 'Lend it while you are away'
      }
      isSubmitting={submitProps.isLoading}
      footer={
        <SubmitButton label={`Share ${formatRemainingPeriod(selection, clock)}`} {...submitProps} />
      }
    >
      {spaces.length > 1 && (
        <ChipGrid
          title="Which space?"
          options={spaces}
          selectedLabel={space.label}
          isDisabled={isRetry}
          onSelect={setSpace}
        />
      )}
      <PeriodPicker
        title="When are you back?"
        selection={selection}
        choice={choice}
        isDisabled={isRetry}
        onChange={setChoice}
      />
      {!space.recurrenceRule && !requester && (
        <Button
          isCompact
          label="Share every week instead"
          icon="repeat"
          variant="text"
          onPress={() => openSheet(<ScheduleSheet space={space} />)}
        />
      )}
    </BottomSheet>
  );
}
