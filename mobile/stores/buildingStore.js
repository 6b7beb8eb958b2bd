import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const INITIAL_STATE = {
  /** @type {import('../api/schema').components['schemas']['BuildingOutput'] | null} */
  building: null,
  /** The name of the building whose membership ended without the user leaving it on this phone. */
  formerBuildingName: null,
  /** The code from an invitation link, kept through sign-up until the user answers it. */
  pendingInviteCode: null,
  /** The id of the building that the user is registering, which opens on Invite. */
  registeredBuildingId: null,
  isLeaving: false,
};

/** Persisted, because the background fetch needs the time zone without rendering the app. */
export const useBuildingStore = create(
  persist(() => INITIAL_STATE, {
    name: 'nextbay.building',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    partialize: ({ building, formerBuildingName, pendingInviteCode }) => ({
      building,
      formerBuildingName,
      pendingInviteCode,
    }),
  }),
);

export function useBuilding() {
  return useBuildingStore((state) => state.building);
}

export function setBuilding(building) {
  useBuildingStore.setState({ building, formerBuildingName: null });
}

export function clearBuilding() {
  useBuildingStore.setState(({ building, isLeaving }) => ({
    building: null,
    formerBuildingName: isLeaving ? null : building.name,
    isLeaving: false,
  }));
}

export function setPendingInviteCode(pendingInviteCode) {
  useBuildingStore.setState({ pendingInviteCode });
}

export function resetBuildingStore() {
  useBuildingStore.setState(INITIAL_STATE);
}
