import { useState } from 'react';

import ConfirmDialog from '../../components/ConfirmDialog';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { useRemoveMemberMutation } from '../../hooks/buildings';
import { closeSheet } from '../../stores/overlayStore';
import { formatNeighbour } from '../../utils/text';

export default function RemoveMemberDialog({ member }) {
  const removeMember = useRemoveMemberMutation();
  const [regenerateCode, setRegenerateCode] = useState(true);
  const { buildingId, userId, displayName } = member;
  return (
    <ConfirmDialog
      title={`Remove ${formatNeighbour(member)}?`}
      message="Their spaces are removed and their reservations are cancelled. Neighbours who reserved those spaces are notified."
      confirmLabel="Remove member"
      successMessage={`${displayName} was removed`}
      onConfirm={() =>
        removeMember.mutateAsync({ id: buildingId, userId, regenerateCode }).then(closeSheet)
      }
    >
      <RowGroup fill="background">
        <SwitchRow
          title="Regenerate the code"
          detail="So they can't join again with the old one"
          isOn={regenerateCode}
          onChange={setRegenerateCode}
        />
      </RowGroup>
    </ConfirmDialog>
  );
}
