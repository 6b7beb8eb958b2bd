import { useState } from 'react';

import { isRetryableError } from '../../api/errors';
import Avatar from '../../components/Avatar';
import BottomSheet from '../../components/BottomSheet';
import PeriodPicker from '../../components/PeriodPicker';
import SubmitButton from '../../components/SubmitButton';
import { useCreateSpaceRequestMutation } from '../../hooks/spaceRequests';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useClientId } from '../../hooks/useClientId';
import { completeSheet } from '../../services/feedback';
import { selectRequestPeriod } from '../../utils/reservationOptions';
import { serializePeriod } from '../../utils/timeSteps';

export default function SpaceRequestSheet() {
  const id = useClientId();
  const { now } = useBuildingClock();
  const createRequest = useCreateSpaceRequestMutation();
  const [choice, setChoice] = useState({});
  const selection = selectRequestPeriod(choice, now);

  function sendRequest() {
    createRequest.mutate(
      { id, ...serializePeriod(selection, now) },
      { onSuccess: () => completeSheet('Your neighbours have been asked') },
    );
  }

  return (
    <BottomSheet
      leading={<Avatar icon="hand-left-outline" size={54} />}
      title="Ask for a space"
      subtitle="We'll say when one is free"
      isSubmitting={createRequest.isPending}
      footer={
        <SubmitButton
          label="Ask neighbours"
          error={createRequest.error}
          isLoading={createRequest.isPending}
          onPress={sendRequest}
        />
      }
    >
      <PeriodPicker
        title="How long?"
        selection={selection}
        choice={choice}
        isDisabled={isRetryableError(createRequest.error)}
        onChange={setChoice}
      />
    </BottomSheet>
  );
}
