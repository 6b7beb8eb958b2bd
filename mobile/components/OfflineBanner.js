import { useBuildingClock } from '../hooks/useBuildingClock';
import { useClockStore } from '../stores/clockStore';
import { useIsOffline } from '../stores/connectionStore';
import { formatTime } from '../utils/timeFormat';
import Notice from './Notice';

/** Marks the data of `query` as stale while the app is offline. */
export default function OfflineBanner({ query }) {
  const clock = useBuildingClock();
  const offsetMs = useClockStore((state) => state.offsetMs);
  if (!useIsOffline() || query.data === undefined) return null;
  const message = `Last updated ${formatTime(query.dataUpdatedAt + offsetMs, clock)}.`;
  return (
    <Notice tone="warning" icon="cloud-offline-outline" title="You're offline." message={message} />
  );
}
