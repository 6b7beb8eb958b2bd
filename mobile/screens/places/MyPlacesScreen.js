import BuildingTimeNote from '../../components/BuildingTimeNote';
import EmptyState from '../../components/EmptyState';
import BaysIllustration from '../../components/illustrations/BaysIllustration';
import OfflineHint from '../../components/OfflineHint';
import WriteButton from '../../components/WriteButton';
import { useFocusPolling } from '../../hooks/apiQueries';
import { useSpaceRequestsQuery } from '../../hooks/spaceRequests';
import { useSpacesQuery } from '../../hooks/spaces';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { openSheet } from '../../stores/overlayStore';
import { useUserId } from '../../stores/sessionStore';
import { getFreeIntervals, isPeriodFree } from '../../utils/reservationOptions';
import { parsePeriod } from '../../utils/timeSteps';
import TabScreen from '../shell/TabScreen';
import NeighbourRequestCard from './NeighbourRequestCard';
import SpaceCard from './SpaceCard';
import SpaceFormSheet from './SpaceFormSheet';

const renderSpace = (space) => <SpaceCard isLinked space={space} />;

/** Returns whether one of the user's own spaces is already free for the whole request. */
function isRequestCovered(request, spaces, now) {
  const freeIntervals = spaces.flatMap(({ window }) =>
    window ? getFreeIntervals(window, now) : [],
  );
  return isPeriodFree(parsePeriod(request), freeIntervals, now);
}

export default function MyPlacesScreen() {
  const userId = useUserId();
  const { now } = useBuildingClock();
  const polling = useFocusPolling();
  const spacesQuery = useSpacesQuery(polling);
  const requests = useSpaceRequestsQuery(polling).data ?? [];
  const spaces = spacesQuery.data ?? [];
  const hasSpaces = spaces.length > 0;
  const neighbourRequests = hasSpaces
    ? requests.filter(
        (request) => request.userId !== userId && !isRequestCovered(request, spaces, now),
      )
    : [];
  const addSpace = () => openSheet(<SpaceFormSheet />);
  return (
    <TabScreen
      title="My places"
      subtitle="Share a space while you are away"
      action={
        hasSpaces && (
          <WriteButton isCompact label="Add space" icon="add" variant="tonal" onPress={addSpace} />
        )
      }
      query={spacesQuery}
      sections={[
        { key: 'spaces', data: spaces, renderRow: renderSpace },
        {
          key: 'requests',
          title: 'Neighbours looking',
          data: neighbourRequests,
          renderRow: (request) => <NeighbourRequestCard request={request} spaces={spaces} />,
        },
      ]}
      emptyState={
        <EmptyState
          illustration={<BaysIllustration hasFreeBay />}
          title="Do you have a parking space?"
          message="Add it once, then lend it in two taps whenever it stands empty."
        >
          <WriteButton label="Add space" icon="add" onPress={addSpace} />
          <OfflineHint />
        </EmptyState>
      }
    >
      <BuildingTimeNote />
    </TabScreen>
  );
}
