import { useBuildingClock } from '../hooks/useBuildingClock';
import { formatTimeZone, isPhoneOffsetDifferent } from '../utils/timeFormat';
import InfoLine from './InfoLine';

/** Shows only on a phone whose UTC offset differs from the building's. */
export default function BuildingTimeNote() {
  const clock = useBuildingClock();
  if (!isPhoneOffsetDifferent(clock)) return null;
  return (
    <InfoLine
      icon="globe-outline"
      text={`Times are in building time (${formatTimeZone(clock.timeZone)})`}
    />
  );
}
