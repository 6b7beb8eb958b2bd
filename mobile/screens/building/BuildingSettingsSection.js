import { useNavigation } from '@react-navigation/native';

import OfflineHint from '../../components/OfflineHint';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { useIsAdmin } from '../../hooks/buildings';
import { useBuilding } from '../../stores/buildingStore';
import { useIsOffline } from '../../stores/connectionStore';
import { openDialog, openSheet } from '../../stores/overlayStore';
import { formatTimeZone } from '../../utils/timeFormat';
import BuildingFormSheet from './BuildingFormSheet';
import LeaveBuildingDialog from './LeaveBuildingDialog';

export default function BuildingSettingsSection({ memberCount }) {
  const navigation = useNavigation();
  const building = useBuilding();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  return (
    <Section title="Settings">
      <RowGroup>
        {isAdmin && (
          <Row
            icon="create-outline"
            title="Edit name and street"
            isDisabled={isOffline}
            onPress={() => openSheet(<BuildingFormSheet building={building} />)}
          />
        )}
        <Row
          icon="globe-outline"
          title="Time zone"
          value={formatTimeZone(building.timeZone)}
          isDisabled={isOffline}
          onPress={isAdmin ? () => navigation.navigate('TimeZone') : undefined}
        />
        <Row
          isDestructive
          icon="exit-outline"
          title="Leave building"
          isDisabled={isOffline || !memberCount}
          onPress={() =>
            openDialog(
              <LeaveBuildingDialog
                building={building}
                isAdmin={isAdmin}
                isLastMember={memberCount === 1}
              />,
            )
          }
        />
      </RowGroup>
      <OfflineHint />
    </Section>
  );
}
