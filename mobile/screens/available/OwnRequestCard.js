import { memo } from 'react';
import { View } from 'react-native';

import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import OfflineHint from '../../components/OfflineHint';
import Summary from '../../components/Summary';
import WriteButton from '../../components/WriteButton';
import { useWithdrawSpaceRequestMutation } from '../../hooks/spaceRequests';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useOpenTab } from '../../hooks/useOpenTab';
import { reportFailure, reportSuccess } from '../../services/feedback';
import { formatPeriodTitle } from '../../utils/timeFormat';
import { parsePeriod } from '../../utils/timeSteps';

function OwnRequestCard({ request }) {
  const clock = useBuildingClock();
  const openTab = useOpenTab();
  const withdrawal = useWithdrawSpaceRequestMutation();
  const period = parsePeriod(request);
  const windowId = request.matchingWindowId;

  function withdrawRequest() {
    withdrawal
      .mutateAsync({ id: request.id })
      .then(() => reportSuccess('Request withdrawn'), reportFailure);
  }

  return (
    <Card>
      <View accessible>
        <Summary
          leading={<Avatar icon={windowId ? 'checkmark' : 'hourglass-outline'} size={54} />}
          title={formatPeriodTitle(period, clock)}
          titleColor={windowId ? 'freeNow' : undefined}
          detail={windowId ? 'A space is free for this time' : 'Waiting for a neighbour to share'}
        />
      </View>
      <ButtonRow>
        {windowId && (
          <Button
            label="Reserve"
            onPress={() => openTab('Available', { reserveTarget: { windowId, period } })}
          />
        )}
        <WriteButton
          label="Withdraw"
          variant="outlined"
          isLoading={withdrawal.isPending}
          onPress={withdrawRequest}
        />
      </ButtonRow>
      <OfflineHint />
    </Card>
  );
}

export default memo(OwnRequestCard);
