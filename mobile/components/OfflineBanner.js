import { useBuildingClock } from '../hooks/useBuildingClock';
import { useClockStore } from '../stores/clockStore';
import { useIsOffline } from '../stores/connectionStore';
import { formatTime } from '../utils/timeFormat';
import Notice from './Notice';

/** Marks the data of `query` as stale while the app is offline or the server fails to send it. */
export default function OfflineBanner({ query }) {
  const clock = useBuildingClock();
  const offsetMs = useClockStore((state) => state.offsetMs);
  const isOffline = useIsOffline();
  const isStale = isOffline || query.error?.code === 'internal_error';
  if (!isStale || query.data === undefined) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={isOffline ? "You're offline." : "This didn't refresh."}
      message={`Last updated ${formatTime(query.dataUpdatedAt + offsetMs, clock)}.`}
    />
  );
}
