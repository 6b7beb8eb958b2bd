import limits from '../../api/limits.json';
import BuildingTimeNote from '../../components/BuildingTimeNote';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconIllustration from '../../components/illustrations/IconIllustration';
import { useFocusPolling } from '../../hooks/apiQueries';
import { useReservationsQuery } from '../../hooks/reservations';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useOpenTab } from '../../hooks/useOpenTab';
import { groupReservations } from '../../utils/reservationGroups';
import TabScreen from '../shell/TabScreen';
import ActiveReservationCard from './ActiveReservationCard';
import PastReservationRow from './PastReservationRow';
import UpcomingReservationCard from './UpcomingReservationCard';

const renderRunning = (reservation) => <ActiveReservationCard reservation={reservation} />;
const renderUpcoming = (reservation) => <UpcomingReservationCard reservation={reservation} />;
const renderPast = (reservation) => <PastReservationRow reservation={reservation} />;

export default function MyReservationsScreen() {
  const { now } = useBuildingClock();
  const openTab = useOpenTab();
  const reservationsQuery = useReservationsQuery(useFocusPolling());
  const { running, upcoming, past } = groupReservations(reservationsQuery.data ?? [], now);
  const activeCount = running.length + upcoming.length;
  const maxCount = limits.MAX_ACTIVE_RESERVATIONS;

  const emptyState = (
    <EmptyState
      illustration={<IconIllustration icon="calendar-outline" />}
      title="Nothing reserved"
      message="Need a space for yourself or a guest? See what your neighbours have free."
    >
      <Button label="Find a space" onPress={() => openTab('Available')} />
    </EmptyState>
  );
  return (
    <TabScreen
      title="My reservations"
      subtitle={
        activeCount > 0
          ? `${activeCount} of ${maxCount} in use`
          : `Hold up to ${maxCount} at a time`
      }
      query={reservationsQuery}
      emptyState={emptyState}
      sections={[
        { key: 'running', data: running, renderRow: renderRunning },
        { key: 'upcoming', title: 'Upcoming', data: upcoming, renderRow: renderUpcoming },
        {
          key: 'past',
          title: `Last ${limits.HISTORY_DAYS} days`,
          data: past,
          renderRow: renderPast,
          isGrouped: true,
        },
      ]}
    >
      <BuildingTimeNote />
      {activeCount === 0 && past.length > 0 && emptyState}
    </TabScreen>
  );
}
