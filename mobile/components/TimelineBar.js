import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useBuildingClock } from '../hooks/useBuildingClock';
import { capitalizeText } from '../utils/text';
import { formatTime } from '../utils/timeFormat';
import { buildTimelineSegments } from '../utils/timeline';
import { MINUTE_MS, parsePeriod } from '../utils/timeSteps';
import AppText from './AppText';
import HatchFill from './HatchFill';

const SEGMENT_COLORS = { free: 'timelineFree', taken: 'timelineTaken', selected: 'primary' };

/** What remains of `window`: its free time, its taken time and the optional `selection`. */
export default function TimelineBar({ window, selection }) {
  const { colors } = useTheme();
  const clock = useBuildingClock();
  const { startAt, endAt } = parsePeriod(window);
  if (endAt <= clock.now) return null;

  const period = { startAt: Math.max(startAt, clock.now), endAt };
  const segments = buildTimelineSegments(period, window.freeIntervals.map(parsePeriod), selection);
  const formatBound = (time) =>
    time <= clock.now ? 'Now' : capitalizeText(formatTime(time, clock));
  const description = segments
    .map((segment) => `${segment.kind} until ${formatTime(segment.endAt, clock)}`)
    .join(', then ');
  return (
    <View accessible role="img" aria-label={capitalizeText(description)} style={styles.timeline}>
      <View style={styles.bar}>
        {segments.map((segment) => (
          <View
            key={segment.endAt}
            style={[
              styles.segment,
              {
                flex: (segment.endAt - segment.startAt) / MINUTE_MS,
                backgroundColor: colors[SEGMENT_COLORS[segment.kind]],
              },
            ]}
          >
            {segment.kind === 'taken' && <HatchFill color={colors.timelineHatch} />}
          </View>
        ))}
      </View>
      <View style={styles.bounds}>
        <AppText variant="caption">{formatBound(startAt)}</AppText>
        <AppText variant="caption">{formatBound(endAt)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 4 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 4, height: 8, overflow: 'hidden', borderRadius: 4 },
  bounds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
