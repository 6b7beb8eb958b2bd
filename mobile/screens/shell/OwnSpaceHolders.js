import AffectedReservations from '../../components/AffectedReservations';
import { useSpacesQuery } from '../../hooks/spaces';

/** Names the neighbours who lose a reservation if the user leaves or deletes the account. */
export default function OwnSpaceHolders() {
  const spaces = useSpacesQuery().data ?? [];
  return (
    <AffectedReservations
      reservations={spaces.flatMap((space) => space.window?.reservations ?? [])}
    />
  );
}
