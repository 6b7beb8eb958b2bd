import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import Dialog from '../components/Dialog';
import { useServices } from '../context/ServicesContext';
import { useAccountQuery } from '../hooks/account';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { setPendingInviteCode, useBuilding, useBuildingStore } from '../stores/buildingStore';
import { openDialog, removeSheetAndDialog, showSnackbar } from '../stores/overlayStore';

/** Opens Invite once for a building that the user has just registered. */
export function useNewBuildingRedirect() {
  const navigation = useNavigation();
  const { id } = useBuilding();
  useEffect(() => {
    if (useBuildingStore.getState().registeredBuildingId !== id) return;
    useBuildingStore.setState({ registeredBuildingId: null });
    navigation.navigate('Invite', { isNewBuilding: true });
  }, [id, navigation]);
}

function handlePendingInviteCode(pendingInviteCode, { name, inviteCode }) {
  setPendingInviteCode(null);
  if (pendingInviteCode === inviteCode) {
    showSnackbar(`You're a member of ${name}`);
  } else {
    const message = `To join another building, leave ${name} in the Building tab and open the invitation again.`;
    openDialog(<Dialog title="You already have a building" message={message} />);
  }
}

/**
 * Answers an invitation link that reaches a user who has a building. The cached membership can
 * have ended, so it is refetched first. If it has, the code is left for Start.
 */
export function useMemberInviteLinks() {
  const { refetch: refetchAccount } = useAccountQuery({ refetchOnMount: false });
  const pendingInviteCode = useBuildingStore((state) => state.pendingInviteCode);
  useEffect(() => {
    if (!pendingInviteCode) return;
    refetchAccount().then(({ data: account }) => {
      const isStillPending = useBuildingStore.getState().pendingInviteCode === pendingInviteCode;
      if (isStillPending && account.building)
        handlePendingInviteCode(pendingInviteCode, account.building);
    });
  }, [pendingInviteCode, refetchAccount]);
}

/** Opens the subject of each local notification that the user taps. */
export function useNotificationTaps() {
  const { localNotifications } = useServices();
  const openNotification = useOpenNotification();
  const handleTap = useEffectEvent((data) => {
    removeSheetAndDialog();
    openNotification(data);
  });
  useEffect(
    () => localNotifications.addTapListener((data) => handleTap(data)),
    [localNotifications],
  );
}
