import BuildingTimeNote from '../../components/BuildingTimeNote';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import BaysIllustration from '../../components/illustrations/BaysIllustration';
import WriteButton from '../../components/WriteButton';
import { useFocusPolling } from '../../hooks/apiQueries';
import { useSpaceRequestsQuery } from '../../hooks/spaceRequests';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useWindowsQuery } from '../../hooks/windows';
import { useBuilding } from '../../stores/buildingStore';
import { openSheet } from '../../stores/overlayStore';
import { useUserId } from '../../stores/sessionStore';
import { getFreeIntervals } from '../../utils/reservationOptions';
import { formatCount } from '../../utils/text';
import { hasStarted } from '../../utils/timeSteps';
import TabScreen from '../shell/TabScreen';
import OwnRequestCard from './OwnRequestCard';
import SpaceRequestSheet from './SpaceRequestSheet';
import { useReserveTarget } from './useReserveTarget';
import WindowCard from './WindowCard';

const renderWindow = (window) => <WindowCard window={window} />;
const renderRequest = (request) => <OwnRequestCard request={request} />;

export default function AvailableScreen({ navigation, route }) {
  const building = useBuilding();
  const userId = useUserId();
  const { now } = useBuildingClock();
  const polling = useFocusPolling();
  const windowsQuery = useWindowsQuery(polling);
  const requests = useSpaceRequestsQuery(polling).data ?? [];
  useReserveTarget(route.params?.reserveTarget, windowsQuery.refetch);

  const windows = (windowsQuery.data ?? []).filter(
    (window) => getFreeIntervals(window, now).length > 0,
  );
  const openWindows = windows.filter((window) => hasStarted(window, now));
  const scheduledWindows = windows.filter((window) => !hasStarted(window, now));
  const freeNowCount = openWindows.filter(
    (window) => getFreeIntervals(window, now)[0].startAt <= now,
  ).length;
  const ownRequests = requests.filter((request) => request.userId === userId);
  const hasOnlyOtherSections =
    windowsQuery.data &&
    openWindows.length === 0 &&
    scheduledWindows.length + ownRequests.length > 0;

  const emptyState = (
    <EmptyState
      illustration={<BaysIllustration />}
      title="No free spaces right now"
      message="The more neighbours join, the more often a space comes free."
    >
      <Button label="Invite neighbours" onPress={() => navigation.navigate('Invite')} />
    </EmptyState>
  );
  return (
    <TabScreen
      title="Available"
      subtitle={
        freeNowCount > 0
          ? `${building.name} · ${formatCount(freeNowCount, 'space')} free now`
          : building.name
      }
      action={
        <WriteButton
          isCompact
          label="Ask for a space"
          variant="tonal"
          onPress={() => openSheet(<SpaceRequestSheet />)}
        />
      }
      query={windowsQuery}
      emptyState={emptyState}
      sections={[
        { key: 'open', data: openWindows, renderRow: renderWindow },
        { key: 'requests', title: 'Your requests', data: ownRequests, renderRow: renderRequest },
        { key: 'scheduled', title: 'Coming up', data: scheduledWindows, renderRow: renderWindow },
      ]}
    >
      <BuildingTimeNote />
      {hasOnlyOtherSections && emptyState}
    </TabScreen>
  );
}
