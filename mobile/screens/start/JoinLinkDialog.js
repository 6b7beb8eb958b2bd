import ConfirmDialog from '../../components/ConfirmDialog';
import InviteCodeText from '../../components/InviteCodeText';
import { useJoinBuildingMutation } from '../../hooks/buildings';
import { setPendingInviteCode } from '../../stores/buildingStore';
import { closeDialog } from '../../stores/overlayStore';

/** Asks before joining with the code from an invitation link. */
export default function JoinLinkDialog({ inviteCode }) {
  const joinBuilding = useJoinBuildingMutation();

  function declineInvitation() {
    setPendingInviteCode(null);
    closeDialog();
  }

  return (
    <ConfirmDialog
      title="Join this building?"
      message="Its members will see your name and apartment."
      confirmLabel="Join building"
      confirmVariant="primary"
      dismissLabel="Not now"
      onConfirm={() => joinBuilding.mutateAsync({ inviteCode })}
      onDismiss={declineInvitation}
    >
      <InviteCodeText inviteCode={inviteCode} />
    </ConfirmDialog>
  );
}
