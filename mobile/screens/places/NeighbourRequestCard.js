import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import Summary from '../../components/Summary';
import WriteButton from '../../components/WriteButton';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { openDialog, openSheet } from '../../stores/overlayStore';
import { canShareSpace, selectSharePeriod } from '../../utils/shareOptions';
import { formatNeighbourLine } from '../../utils/text';
import { formatPeriodTitle } from '../../utils/timeFormat';
import { parsePeriod } from '../../utils/timeSteps';
import ShareSheet from './ShareSheet';

const MIN_SUMMARY_WIDTH = 200;

function NeighbourRequestCard({ request, spaces }) {
  const clock = useBuildingClock();
  const { fontScale } = useWindowDimensions();
  const period = parsePeriod(request);
  const { requester } = request;

  function offerSpace() {
    const shareableSpaces = spaces.filter(canShareSpace);
    if (shareableSpaces.length > 0) {
      // The shortest request is shorter than the shortest window.
      const { minEndAt } = selectSharePeriod(shareableSpaces[0], period, clock);
      const offeredPeriod = { ...period, endAt: Math.max(period.endAt, minEndAt) };
      openSheet(
        <ShareSheet spaces={shareableSpaces} initialPeriod={offeredPeriod} requester={requester} />,
      );
    } else {
      const message =
        'Use “Change time” to cover this request, or offer once your current share is over.';
      openDialog(<Dialog title="Already shared" message={message} />);
    }
  }

  return (
    <Card style={styles.card}>
      <View accessible style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <Summary
          leading={<Avatar name={requester.displayName} />}
          title={formatPeriodTitle(period, clock)}
          detail={formatNeighbourLine(requester)}
        />
      </View>
      <WriteButton
        isCompact
        label="Offer"
        aria-label={`Offer to ${requester.displayName}`}
        variant="tonal"
        onPress={offerSpace}
        style={styles.button}
      />
    </Card>
  );
}

export default memo(NeighbourRequestCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  // The button grows only once it has wrapped to a row of its own.
  button: { flexGrow: 1 },
  summary: { flexGrow: 1000, flexShrink: 1 },
});
