import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import InfoLine from '../../components/InfoLine';
import OfflineHint from '../../components/OfflineHint';
import SpaceSummary from '../../components/SpaceSummary';
import TimelineBar from '../../components/TimelineBar';
import Touchable from '../../components/Touchable';
import WriteButton from '../../components/WriteButton';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { openDialog, openSheet } from '../../stores/overlayStore';
import { RADII } from '../../theme';
import { getMessageForCode } from '../../utils/errorMessages';
import { formatSchedule } from '../../utils/schedule';
import { canShareSpace } from '../../utils/shareOptions';
import { describeSpaceState, hasOccurrenceWindow } from '../../utils/spaceState';
import ChangeTimeSheet from './ChangeTimeSheet';
import EndSharingDialog from './EndSharingDialog';
import ShareSheet from './ShareSheet';

/** An own space with its state and actions. With `isLinked`, its top opens the detail screen. */
function SpaceCard({ space, isLinked = false }) {
  const navigation = useNavigation();
  const { title, detail, color } = describeSpaceState(space, useBuildingClock());
  const { window, recurrenceRule } = space;
  const isNextDayScheduled = hasOccurrenceWindow(space, 'scheduled');

  function shareSpace() {
    if (canShareSpace(space)) {
      openSheet(<ShareSheet spaces={[space]} />);
    } else {
      const message = getMessageForCode('occurrence_reserved');
      openDialog(<Dialog title="Already reserved" message={message} />);
    }
  }

  const summary = (
    <SpaceSummary
      hasChevron={isLinked}
      label={space.label}
      title={title}
      titleColor={color}
      detail={detail}
    />
  );
  return (
    <Card>
      {isLinked ? (
        <Touchable
          aria-label={`${space.label}, ${title}, ${detail}`}
          onPress={() => navigation.navigate('SpaceDetail', { spaceId: space.id })}
          style={styles.link}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible>{summary}</View>
      )}
      {window && <TimelineBar window={window} />}
      {isLinked && recurrenceRule && !recurrenceRule.isPaused && (
        <InfoLine icon="repeat" text={formatSchedule(recurrenceRule)} />
      )}
      {window && (
        <ButtonRow>
          <WriteButton
            label="Change time"
            aria-label={`Change time, ${space.label}`}
            variant="tonal"
            onPress={() => openSheet(<ChangeTimeSheet space={space} />)}
          />
          <WriteButton
            label="End sharing"
            aria-label={`End sharing, ${space.label}`}
            variant="outlined"
            onPress={() => openDialog(<EndSharingDialog space={space} />)}
          />
        </ButtonRow>
      )}
      {(!window || isNextDayScheduled) && (
        <WriteButton
          label="Share now"
          aria-label={`Share now, ${space.label}`}
          onPress={shareSpace}
        />
      )}
      <OfflineHint />
    </Card>
  );
}

export default memo(SpaceCard);

const styles = StyleSheet.create({ link: { margin: -6, padding: 6, borderRadius: RADII.card } });
