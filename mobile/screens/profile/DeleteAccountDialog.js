import { useState } from 'react';

import ConfirmDialog from '../../components/ConfirmDialog';
import TextField from '../../components/TextField';
import { useDeleteAccountMutation } from '../../hooks/account';
import { useIsAdmin } from '../../hooks/buildings';
import { useBuilding } from '../../stores/buildingStore';
import OwnSpaceHolders from '../shell/OwnSpaceHolders';
import SuccessorNotice from './SuccessorNotice';

const CONFIRMATION_WORD = 'DELETE';

export default function DeleteAccountDialog() {
  const building = useBuilding();
  const isAdmin = useIsAdmin();
  const deleteAccount = useDeleteAccountMutation();
  const [typedText, setTypedText] = useState('');
  return (
    <ConfirmDialog
      title="Delete your account?"
      message="Your profile, spaces, reservations and history are deleted at once. This can't be undone."
      confirmLabel="Delete account"
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      onConfirm={deleteAccount.mutateAsync}
    >
      {isAdmin && <SuccessorNotice buildingName={building.name} />}
      {building && <OwnSpaceHolders />}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
