import { useState } from 'react';

import AffectedReservations from '../../components/AffectedReservations';
import ConfirmDialog from '../../components/ConfirmDialog';

/**
 * Confirms a change that can void or shorten neighbours' reservations, and names each of them.
 * `onConfirm` receives their ids. If someone has reserved meanwhile, the list updates and the
 * owner confirms again.
 */
export default function ReservationWarningDialog({ initialDetails, onConfirm, ...dialogProps }) {
  const [{ affectedReservations, shortenedReservationIds }, setDetails] = useState(initialDetails);

  async function confirmReservations() {
    try {
      await onConfirm(affectedReservations.map(({ id }) => id));
    } catch (error) {
      if (error.code === 'reservations_unconfirmed') setDetails(error.details);
      throw error;
    }
  }

  return (
    <ConfirmDialog onConfirm={confirmReservations} {...dialogProps}>
      <AffectedReservations
        reservations={affectedReservations}
        shortenedIds={shortenedReservationIds}
      />
    </ConfirmDialog>
  );
}
