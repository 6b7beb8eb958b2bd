import Avatar from '../../components/Avatar';
import BottomSheet from '../../components/BottomSheet';
import ConfirmDialog from '../../components/ConfirmDialog';
import OfflineHint from '../../components/OfflineHint';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useTransferAdminMutation } from '../../hooks/buildings';
import { useIsOffline } from '../../stores/connectionStore';
import { closeSheet, openDialog } from '../../stores/overlayStore';
import RemoveMemberDialog from './RemoveMemberDialog';

/** The admin's actions on another member. */
export default function MemberSheet({ member }) {
  const isOffline = useIsOffline();
  const transferAdmin = useTransferAdminMutation();
  const { buildingId, userId, displayName, apartment } = member;

  function confirmTransfer() {
    openDialog(
      <ConfirmDialog
        title={`Make ${displayName} admin?`}
        message="A building has one admin. You stay a member, but can no longer edit the building, regenerate its code or remove members."
        confirmLabel="Make admin"
        confirmVariant="primary"
        successMessage={`${displayName} is now the admin`}
        onConfirm={() => transferAdmin.mutateAsync({ id: buildingId, userId }).then(closeSheet)}
      />,
    );
  }

  return (
    <BottomSheet
      leading={<Avatar name={displayName} size={54} />}
      title={displayName}
      subtitle={`Apartment ${apartment}`}
    >
      <RowGroup fill="background">
        <Row
          icon="shield-checkmark-outline"
          title="Make admin"
          isDisabled={isOffline}
          onPress={confirmTransfer}
        />
        <Row
          isDestructive
          icon="person-remove-outline"
          title="Remove from building"
          isDisabled={isOffline}
          onPress={() => openDialog(<RemoveMemberDialog member={member} />)}
        />
      </RowGroup>
      <OfflineHint />
    </BottomSheet>
  );
}
