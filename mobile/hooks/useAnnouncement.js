import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';

/** Has the screen reader speak `message` when it appears or changes, unless its screen is hidden. */
export function useAnnouncement(message) {
  const { screenReader } = useServices();
  // Sheets, dialogs and the snackbar belong to no screen.
  const navigation = use(NavigationContext);
  const isVisible = useEffectEvent(() => navigation?.isFocused() ?? true);
  useEffect(() => {
    if (message && isVisible()) screenReader.announceMessage(message);
  }, [message, screenReader]);
}
