import { memo } from 'react';
import { View } from 'react-native';

import Card from '../../components/Card';
import SpaceSummary from '../../components/SpaceSummary';
import TimelineBar from '../../components/TimelineBar';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { openSheet } from '../../stores/overlayStore';
import { getFreeIntervals } from '../../utils/reservationOptions';
import { formatNeighbour, formatNeighbourLine } from '../../utils/text';
import { formatPeriodTitle, formatTime } from '../../utils/timeFormat';
import { hasStarted } from '../../utils/timeSteps';
import ReserveSheet from './ReserveSheet';

function describeFreeTime(window, clock) {
  const [interval] = getFreeIntervals(window, clock.now);
  const end = formatTime(interval.endAt, clock);
  if (interval.startAt <= clock.now) return { title: `Free until ${end}`, color: 'freeNow' };
  if (!hasStarted(window, clock.now)) return { title: formatPeriodTitle(interval, clock) };
  return {
    title: `Free from ${formatTime(interval.startAt, clock)} until ${end}`,
    color: 'freeLater',
  };
}

function WindowCard({ window }) {
  const clock = useBuildingClock();
  const { space, owner, freeIntervals } = window;
  const { title, color } = describeFreeTime(window, clock);
  const isOpen = hasStarted(window, clock.now);
  return (
    <Card
      label={`${space.label}, ${title}, from ${formatNeighbour(owner)}`}
      onPress={() => openSheet(<ReserveSheet initialWindow={window} />)}
    >
      <SpaceSummary
        hasChevron
        label={space.label}
        title={title}
        titleColor={color}
        detail={formatNeighbourLine(owner)}
      />
      {(isOpen || freeIntervals.length > 1) && (
        <View aria-hidden>
          <TimelineBar window={window} />
        </View>
      )}
    </Card>
  );
}

export default memo(WindowCard);
