import ConfirmDialog from '../../components/ConfirmDialog';
import Dialog from '../../components/Dialog';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { useIsOffline } from '../../stores/connectionStore';
import { openDialog, openSheet } from '../../stores/overlayStore';
import SpaceFormSheet from './SpaceFormSheet';

export default function SpaceSettingsSection({ space, onDelete }) {
  const isOffline = useIsOffline();

  function openDeletionBlockedDialog() {
    const requiredAction = space.recurrenceRule
      ? 'Remove its weekly schedule and end sharing'
      : 'End sharing';
    openDialog(
      <Dialog
        title={`${space.label} is still shared`}
        message={`${requiredAction} before you delete it.`}
      />,
    );
  }

  function confirmDeletion() {
    openDialog(
      <ConfirmDialog
        title={`Delete ${space.label}?`}
        message="It is removed from your places. Neighbours who have parked there keep it in their history."
        confirmLabel="Delete space"
        successMessage={`${space.label} deleted`}
        onConfirm={onDelete}
      />,
    );
  }

  return (
    <Section title="Details">
      <RowGroup>
        <Row
          icon="create-outline"
          title="Edit label and note"
          detail={space.note}
          isDisabled={isOffline}
          onPress={() => openSheet(<SpaceFormSheet space={space} />)}
        />
        <Row
          isDestructive
          icon="trash-outline"
          title="Delete space"
          isDisabled={isOffline}
          onPress={space.window ? openDeletionBlockedDialog : confirmDeletion}
        />
      </RowGroup>
    </Section>
  );
}
