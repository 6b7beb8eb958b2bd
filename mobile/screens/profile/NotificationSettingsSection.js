import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { useUpdateUserMutation } from '../../hooks/account';
import { useNotificationPermissionQuery } from '../../hooks/notifications';
import { reportFailure } from '../../services/feedback';
import { useIsOffline } from '../../stores/connectionStore';

const TOGGLES = [
  { name: 'notifyNewFree', title: 'New free space' },
  { name: 'notifyMySpace', title: 'Reservation on my space' },
  { name: 'notifySpaceRequests', title: 'Neighbours looking' },
];

export default function NotificationSettingsSection({ user }) {
  const { localNotifications } = useServices();
  const isOffline = useIsOffline();
  const updateUser = useUpdateUserMutation();
  const isPermissionDenied = useNotificationPermissionQuery().data === 'denied';
  // A toggle shows its new value while the write is pending, and the stored one if it fails.
  const pendingValues = updateUser.isPending ? updateUser.variables : {};
  const values = { ...user, ...pendingValues };

  function setToggle(name, isOn) {
    // The callbacks of `mutate` would be dropped when the user leaves the screen.
    updateUser.mutateAsync({ ...pendingValues, [name]: isOn }).catch(reportFailure);
  }

  return (
    <Section title="Notifications">
      <RowGroup>
        {isPermissionDenied && (
          <Row
            icon="notifications-off-outline"
            title="Notifications are off"
            value="Settings"
            onPress={localNotifications.openSettings}
          />
        )}
        {TOGGLES.map(({ name, title }) => (
          <SwitchRow
            key={name}
            title={title}
            isOn={values[name]}
            isDisabled={isOffline}
            onChange={(isOn) => setToggle(name, isOn)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
