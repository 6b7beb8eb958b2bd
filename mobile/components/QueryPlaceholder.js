import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOffline } from '../stores/connectionStore';
import Button from './Button';
import EmptyState from './EmptyState';
import IconIllustration from './illustrations/IconIllustration';
import Skeleton from './Skeleton';

/** What a query without data shows: a skeleton, or its failure with Retry. */
export default function QueryPlaceholder({ query, skeletonShape }) {
  const isOffline = useIsOffline();
  // A refetch resets `query.error`, so the count keeps each poll from flashing the skeleton.
  const hasFailed = query.errorUpdateCount > 0;
  const title = isOffline ? "You're offline" : "This didn't load";
  useAnnouncement(hasFailed && title);
  if (!hasFailed) return <Skeleton shape={skeletonShape} />;
  return (
    <EmptyState
      illustration={
        <IconIllustration icon={isOffline ? 'cloud-offline-outline' : 'construct-outline'} />
      }
      title={title}
      message={
        isOffline
          ? "Nextbay can't be reached. Check your connection and try again."
          : 'Something went wrong on our side. Please try again.'
      }
    >
      <Button label="Retry" isLoading={query.isFetching} onPress={query.refetch} />
    </EmptyState>
  );
}
