import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { BUILDING_QUERY_KEY } from '../services/queryCache';
import { clearBuilding, setBuilding, useBuildingStore } from '../stores/buildingStore';
import { removeSheetAndDialog } from '../stores/overlayStore';
import { useAccountQuery } from './account';

/** Copies the account's building to the store, and clears a former building from the phone. */
export function useBuildingSync() {
  const { localNotifications } = useServices();
  const queryClient = useQueryClient();
  const account = useAccountQuery().data;

  useEffect(() => {
    if (!account) return;
    const storedBuilding = useBuildingStore.getState().building;
    const hasMembershipChanged = storedBuilding?.id !== account.building?.id;
    if (hasMembershipChanged) removeSheetAndDialog();
    if (hasMembershipChanged && storedBuilding) {
      clearBuilding();
      queryClient.removeQueries({ queryKey: BUILDING_QUERY_KEY });
      localNotifications.clearNotifications();
    }
    if (account.building) setBuilding(account.building);
  }, [account, localNotifications, queryClient]);
}
