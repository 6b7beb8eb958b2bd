import { useServices } from '../../context/ServicesContext';
import { reportSuccess } from '../../services/feedback';
import { useBuilding } from '../../stores/buildingStore';
import { showSnackbar } from '../../stores/overlayStore';
import { formatNeighbourLine } from '../../utils/text';
import { parsePeriod } from '../../utils/timeSteps';

/** Returns a function that opens the phone's calendar dialog for `reservation`. */
export function useAddToCalendar(reservation) {
  const { calendar } = useServices();
  const { name, timeZone } = useBuilding();
  const { space, owner } = reservation;

  return async function addToCalendar() {
    try {
      const isSaved = await calendar.addEvent({
        title: `Parking: ${space.label}, ${name}`,
        notes: [formatNeighbourLine(owner), space.note].filter(Boolean).join('\n'),
        timeZone,
        ...parsePeriod(reservation),
      });
      if (isSaved) reportSuccess('Added to your calendar');
    } catch {
      showSnackbar("Your calendar couldn't be opened. Check that Nextbay may use it in Settings.");
    }
  };
}
