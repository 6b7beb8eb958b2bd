import { useMemo, useState } from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconIllustration from '../../components/illustrations/IconIllustration';
import SearchField from '../../components/SearchField';
import { useFocusPolling } from '../../hooks/apiQueries';
import { useMembersQuery } from '../../hooks/buildings';
import { useBuilding } from '../../stores/buildingStore';
import { filterBySearchText, formatCount, formatNeighbourLine } from '../../utils/text';
import TabScreen from '../shell/TabScreen';
import BuildingSettingsSection from './BuildingSettingsSection';
import MemberRow from './MemberRow';

const MIN_MEMBERS_FOR_SEARCH = 10;

export default function BuildingScreen({ navigation }) {
  const building = useBuilding();
  const membersQuery = useMembersQuery(useFocusPolling());
  const members = membersQuery.data;
  const [searchText, setSearchText] = useState('');
  const matchingMembers = useMemo(
    () => filterBySearchText(members ?? [], searchText, formatNeighbourLine),
    [members, searchText],
  );
  const isLongList = members?.length >= MIN_MEMBERS_FOR_SEARCH || searchText !== '';
  const subtitle = [building.streetLabel, members && formatCount(members.length, 'member')]
    .filter(Boolean)
    .join(' · ');
  // Below a long list the settings would be out of reach.
  const settings = <BuildingSettingsSection memberCount={members?.length} />;
  return (
    <TabScreen
      title={building.name}
      subtitle={subtitle || 'Your building'}
      action={
        <Button
          isCompact
          label="Invite"
          icon="person-add-outline"
          variant="tonal"
          onPress={() => navigation.navigate('Invite')}
        />
      }
      query={membersQuery}
      skeletonShape="rows"
      sections={[
        {
          key: 'members',
          title: 'Members',
          data: matchingMembers,
          keyExtractor: (member) => member.userId,
          renderRow: (member) => <MemberRow member={member} />,
          isGrouped: true,
        },
      ]}
      emptyState={
        <EmptyState
          illustration={<IconIllustration icon="search" />}
          title="No neighbour found"
          message="Try another name or apartment number."
        />
      }
      footer={isLongList ? null : settings}
    >
      {isLongList && (
        <SearchField
          label="Search members"
          placeholder="Name or apartment"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {isLongList && searchText === '' && settings}
    </TabScreen>
  );
}
