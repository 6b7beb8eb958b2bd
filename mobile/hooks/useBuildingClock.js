import { useBuildingStore } from '../stores/buildingStore';
import { useClockStore } from '../stores/clockStore';

/**
 * Returns the server's time and the building's time zone, and re-renders once a minute.
 *
 * @returns {import('../utils/timeFormat').BuildingClock}
 */
export function useBuildingClock() {
  const now = useClockStore((state) => state.now);
  const timeZone = useBuildingStore((state) => state.building?.timeZone ?? 'system');
  return { now, timeZone };
}
