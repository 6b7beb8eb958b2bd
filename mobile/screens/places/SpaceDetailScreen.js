import { useState } from 'react';

import BackHeader from '../../components/BackHeader';
import BuildingTimeNote from '../../components/BuildingTimeNote';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import BaysIllustration from '../../components/illustrations/BaysIllustration';
import ListScreen from '../../components/ListScreen';
import OfflineBanner from '../../components/OfflineBanner';
import QueryPlaceholder from '../../components/QueryPlaceholder';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import ScrollScreen from '../../components/ScrollScreen';
import Section from '../../components/Section';
import { useFocusPolling } from '../../hooks/apiQueries';
import {
  useDeleteSpaceMutation,
  useSpaceReservationsQuery,
  useSpacesQuery,
} from '../../hooks/spaces';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { formatPastStatus, groupReservations } from '../../utils/reservationGroups';
import ScheduleSection from './ScheduleSection';
import SpaceCard from './SpaceCard';
import SpaceReservationRow from './SpaceReservationRow';
import SpaceSettingsSection from './SpaceSettingsSection';

const renderCurrentRow = (reservation) => (
  <SpaceReservationRow key={reservation.id} reservation={reservation} />
);
const renderPastRow = (reservation) => (
  <SpaceReservationRow reservation={reservation} status={formatPastStatus(reservation)} />
);

export default function SpaceDetailScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { now } = useBuildingClock();
  const polling = useFocusPolling();
  const spacesQuery = useSpacesQuery(polling);
  const liveSpace = spacesQuery.data?.find(({ id }) => id === spaceId);
  const historyQuery = useSpaceReservationsQuery(spaceId, {
    ...polling,
    enabled: Boolean(liveSpace),
  });
  const deletion = useDeleteSpaceMutation();
  // A space that the user deletes here stays on the screen until the screen has closed.
  const [deletedSpace, setDeletedSpace] = useState(null);
  const space = liveSpace ?? (deletion.isError ? null : deletedSpace);
  const header = <BackHeader title="Your space" />;

  async function deleteSpace() {
    setDeletedSpace(space);
    await deletion.mutateAsync({ id: spaceId });
    navigation.goBack();
  }

  if (!space) {
    return (
      <ScrollScreen header={header}>
        {spacesQuery.data ? (
          <EmptyState
            illustration={<BaysIllustration hasFreeBay />}
            title="This space was deleted"
            message="It is no longer among your places."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <QueryPlaceholder query={spacesQuery} />
        )}
      </ScrollScreen>
    );
  }

  const { running, upcoming, past } = groupReservations(historyQuery.data ?? [], now);
  return (
    <ListScreen
      header={header}
      onRefresh={() => Promise.all([spacesQuery.refetch(), historyQuery.refetch()])}
      sections={[
        { key: 'past', title: 'Recent', data: past, renderRow: renderPastRow, isGrouped: true },
      ]}
      placeholder={
        <Section title="Recent">
          {historyQuery.data ? (
            <RowGroup>
              <Row
                icon="people-outline"
                title="No past reservations"
                detail="Neighbours who have parked here will show in this list."
              />
            </RowGroup>
          ) : (
            <QueryPlaceholder query={historyQuery} skeletonShape="rows" />
          )}
        </Section>
      }
    >
      <OfflineBanner query={spacesQuery} />
      <SpaceCard space={space} />
      <BuildingTimeNote />
      {running.length > 0 && (
        <Section title="Parked now">
          <RowGroup>{running.map(renderCurrentRow)}</RowGroup>
        </Section>
      )}
      {upcoming.length > 0 && (
        <Section title="Upcoming">
          <RowGroup>{upcoming.map(renderCurrentRow)}</RowGroup>
        </Section>
      )}
      <ScheduleSection space={space} />
      <SpaceSettingsSection space={space} onDelete={deleteSpace} />
    </ListScreen>
  );
}
