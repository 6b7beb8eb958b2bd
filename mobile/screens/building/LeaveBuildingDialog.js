import ConfirmDialog from '../../components/ConfirmDialog';
import Dialog from '../../components/Dialog';
import { useLeaveBuildingMutation } from '../../hooks/buildings';
import OwnSpaceHolders from '../shell/OwnSpaceHolders';

export default function LeaveBuildingDialog({ building, isAdmin, isLastMember }) {
  const leaveBuilding = useLeaveBuildingMutation();
  if (isAdmin && !isLastMember) {
    return (
      <Dialog
        title="Hand over the admin role first"
        message="Tap a member and choose “Make admin”. Then you can leave."
      />
    );
  }
  return (
    <ConfirmDialog
      title={`Leave ${building.name}?`}
      message={
        isLastMember
          ? "You're its last member, so the building and its invitation code are deleted."
          : 'Your reservations are cancelled and your spaces are removed. To come back you need an invitation code.'
      }
      confirmLabel={isLastMember ? 'Leave and delete' : 'Leave building'}
      successMessage={`You have left ${building.name}`}
      onConfirm={() => leaveBuilding.mutateAsync({ id: building.id })}
    >
      <OwnSpaceHolders />
    </ConfirmDialog>
  );
}
