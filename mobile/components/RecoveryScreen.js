import BrandHeader from './BrandHeader';
import Button from './Button';
import EmptyState from './EmptyState';
import IconIllustration from './illustrations/IconIllustration';
import ScrollScreen from './ScrollScreen';

export default function RecoveryScreen({ onRestart }) {
  return (
    <ScrollScreen header={<BrandHeader />}>
      <EmptyState
        illustration={<IconIllustration icon="construct-outline" />}
        title="Something went wrong"
        message="Your spaces and reservations are safe. Restart Nextbay to carry on."
      >
        <Button label="Restart" onPress={onRestart} />
      </EmptyState>
    </ScrollScreen>
  );
}
