import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useBuildingStore } from '../../stores/buildingStore';
import { useClockStore } from '../../stores/clockStore';
import { openSheet, showSnackbar } from '../../stores/overlayStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { getFreeIntervals } from '../../utils/reservationOptions';
import ReserveSheet from './ReserveSheet';

/**
 * Opens Reserve for the window that a notification or a matched request points to.
 *
 * @param {{ windowId: string, period?: { startAt: number, endAt: number } }} [target]
 */
export function useReserveTarget(target, refetchWindows) {
  const navigation = useNavigation();

  useEffect(() => {
    if (!target) return;
    navigation.setParams({ reserveTarget: undefined });
    refetchWindows().then(({ data: windows, error }) => {
      // The user can move on, or lose access to the building, during the refetch.
      if (!useBuildingStore.getState().building || !navigation.isFocused()) return;
      const window = windows?.find(({ id }) => id === target.windowId);
      if (window && getFreeIntervals(window, useClockStore.getState().now).length > 0) {
        openSheet(<ReserveSheet initialWindow={window} initialPeriod={target.period} />);
      } else {
        showSnackbar(error ? getErrorMessage(error) : 'That space is no longer free');
      }
    });
  }, [navigation, refetchWindows, target]);
}
