import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import OfflineHint from '../../components/OfflineHint';
import { canFitOnBadge } from '../../components/SpaceBadge';
import { getTitleVariant } from '../../components/Title';
import WriteButton from '../../components/WriteButton';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { openDialog, openSheet } from '../../stores/overlayStore';
import { RADII } from '../../theme';
import { formatNeighbourLine } from '../../utils/text';
import { formatDuration, formatTime } from '../../utils/timeFormat';
import { parsePeriod } from '../../utils/timeSteps';
import CancelReservationDialog from './CancelReservationDialog';
import ExtendSheet from './ExtendSheet';
import LeaveEarlyDialog from './LeaveEarlyDialog';
import { useAddToCalendar } from './useAddToCalendar';

/** A running reservation, large enough to read at arm's length. */
function ActiveReservationCard({ reservation }) {
  const { colors } = useTheme();
  const clock = useBuildingClock();
  const addToCalendar = useAddToCalendar(reservation);
  const { space, owner } = reservation;
  const { startAt, endAt } = parsePeriod(reservation);
  const elapsedFraction = (clock.now - startAt) / (endAt - startAt);
  return (
    <LinearGradient
      colors={[colors.brandPurple, colors.brandNavy]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View accessible style={styles.summary}>
        <View style={styles.topRow}>
          <View style={styles.titles}>
            <AppText variant="secondary" color="onBrandSecondary">
              Yours until {formatTime(endAt, clock)}
            </AppText>
            <AppText
              variant={canFitOnBadge(space.label) ? 'display' : getTitleVariant(space.label)}
              color="onBrand"
              maxFontSizeMultiplier={1.5}
            >
              {space.label}
            </AppText>
          </View>
          <View style={[styles.timeLeft, { backgroundColor: colors.onBrandFill }]}>
            <AppText variant="label" color="onBrand">
              {formatDuration(endAt - clock.now)} left
            </AppText>
          </View>
        </View>
        <AppText variant="secondary" color="onBrandSecondary">
          {formatNeighbourLine(owner)}
        </AppText>
        {space.note && <AppText color="onBrand">{space.note}</AppText>}
      </View>
      <View style={[styles.track, { backgroundColor: colors.onBrandFill }]}>
        <View
          style={[
            styles.progress,
            { width: `${elapsedFraction * 100}%`, backgroundColor: colors.brandGreen },
          ]}
        />
      </View>
      <ButtonRow>
        <WriteButton
          label="Extend"
          variant="onBrand"
          onPress={() => openSheet(<ExtendSheet initialReservation={reservation} />)}
        />
        <WriteButton
          label="I've left"
          variant="onBrandOutlined"
          onPress={() => openDialog(<LeaveEarlyDialog reservation={reservation} />)}
        />
      </ButtonRow>
      <OfflineHint color="onBrandSecondary" />
      <View style={styles.secondaryActions}>
        <Button isCompact label="Add to calendar" variant="onBrandText" onPress={addToCalendar} />
        <WriteButton
          isCompact
          label="Cancel reservation"
          variant="onBrandText"
          onPress={() => openDialog(<CancelReservationDialog reservation={reservation} />)}
        />
      </View>
    </LinearGradient>
  );
}

export default memo(ActiveReservationCard);

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16, paddingBottom: 4, borderRadius: RADII.card },
  summary: { gap: 2 },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  titles: { flexShrink: 1 },
  timeLeft: {
    marginVertical: 4,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  track: { borderRadius: 4 },
  progress: { minWidth: 8, height: 8, borderRadius: 4 },
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginTop: -8,
    marginHorizontal: -16,
  },
});
