import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { closeSheet } from '../../stores/overlayStore';

/** Replaces the Reserve button when the selected time is no longer free. */
export default function JustTakenNotice({ hasFreeTime, onShowFreeTime }) {
  return (
    <>
      <Notice
        tone="warning"
        title="Just taken."
        message={
          hasFreeTime
            ? 'That time is gone, but the space has other free time.'
            : 'This space has no free time left.'
        }
      />
      {hasFreeTime ? (
        <Button label="Choose another time" variant="tonal" onPress={onShowFreeTime} />
      ) : (
        <Button label="See other spaces" variant="tonal" onPress={closeSheet} />
      )}
    </>
  );
}
