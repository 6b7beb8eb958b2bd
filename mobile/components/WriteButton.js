import { useIsOffline } from '../stores/connectionStore';
import Button from './Button';

/** A button for an action that needs the server. Its container shows OfflineHint. */
export default function WriteButton({ isDisabled, ...props }) {
  const isOffline = useIsOffline();
  return (
    <Button
      isDisabled={isDisabled || isOffline}
      accessibilityHint={isOffline ? "You're offline" : undefined}
      {...props}
    />
  );
}
