import { IANAZone } from 'luxon';
import { useState } from 'react';

import TIME_ZONES from '../../api/timeZones.json';
import BackHeader from '../../components/BackHeader';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/EmptyState';
import IconIllustration from '../../components/illustrations/IconIllustration';
import ListScreen from '../../components/ListScreen';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import { useUpdateBuildingMutation } from '../../hooks/buildings';
import { useBuildingClock } from '../../hooks/useBuildingClock';
import { useBuilding } from '../../stores/buildingStore';
import { openDialog, showSnackbar } from '../../stores/overlayStore';
import { filterBySearchText } from '../../utils/text';
import { formatClockTime, formatTimeZone, getPhoneTimeZone } from '../../utils/timeFormat';

export default function TimeZoneScreen({ navigation }) {
  const building = useBuilding();
  const { now } = useBuildingClock();
  const updateBuilding = useUpdateBuildingMutation();
  const [searchText, setSearchText] = useState('');
  const timeZones = [...new Set([building.timeZone, getPhoneTimeZone(), ...TIME_ZONES])];

  function confirmTimeZone(timeZone) {
    const city = formatTimeZone(timeZone);
    if (!IANAZone.isValidZone(timeZone)) {
      showSnackbar(`This phone doesn't know ${city} time. Choose a nearby city.`);
      return;
    }
    openDialog(
      <ConfirmDialog
        title={`Use ${city} time?`}
        message={`It is ${formatClockTime(now, { timeZone })} there now. Every member's times and weekly schedules follow this zone.`}
        confirmLabel="Change time zone"
        confirmVariant="primary"
        successMessage="Time zone changed"
        onConfirm={() =>
          updateBuilding.mutateAsync({ id: building.id, timeZone }).then(() => navigation.goBack())
        }
      />,
    );
  }

  function renderRow(timeZone) {
    const isCurrent = timeZone === building.timeZone;
    return (
      <Row
        title={formatTimeZone(timeZone)}
        detail={timeZone.split('/').slice(0, -1).map(formatTimeZone).join(', ')}
        value={isCurrent ? 'Current' : undefined}
        isEmphasized={isCurrent}
        onPress={isCurrent ? undefined : () => confirmTimeZone(timeZone)}
      />
    );
  }

  return (
    <ListScreen
      header={<BackHeader title="Time zone" />}
      sections={[
        {
          key: 'timeZones',
          data: filterBySearchText(timeZones, searchText, String),
          keyExtractor: String,
          renderRow,
          isGrouped: true,
        },
      ]}
      placeholder={
        <EmptyState
          illustration={<IconIllustration icon="globe-outline" />}
          title="No time zone found"
          message="Try the largest city near you."
        />
      }
    >
      <SearchField
        label="Search time zones"
        placeholder="City or continent"
        value={searchText}
        onChangeText={setSearchText}
      />
    </ListScreen>
  );
}
