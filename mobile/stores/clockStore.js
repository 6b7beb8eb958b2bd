import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { MINUTE_MS } from '../utils/timeSteps';

/** Smaller differences are network latency, not a wrong phone clock. */
const OFFSET_TOLERANCE_MS = 2_000;
const OFFSET_STORAGE_KEY = 'nextbay.clockOffsetMs';

function truncateToMinute(time) {
  return time - (time % MINUTE_MS);
}

/** `now` is the server's time, to the minute. `offsetMs` is the server's time minus the phone's. */
export const useClockStore = create(() => ({ offsetMs: 0, now: truncateToMinute(Date.now()) }));

export function getServerTime() {
  return Date.now() + useClockStore.getState().offsetMs;
}

export function setServerTime(serverTime) {
  if (Math.abs(serverTime - getServerTime()) > OFFSET_TOLERANCE_MS) {
    const offsetMs = serverTime - Date.now();
    useClockStore.setState({ offsetMs });
    AsyncStorage.setItem(OFFSET_STORAGE_KEY, String(offsetMs));
  }
  useClockStore.setState({ now: truncateToMinute(serverTime) });
}

/** Loads the last known offset, which corrects the phone's clock until the server answers. */
export async function restoreClockOffset() {
  const storedOffset = await AsyncStorage.getItem(OFFSET_STORAGE_KEY);
  if (storedOffset === null) return;
  const offsetMs = Number(storedOffset);
  useClockStore.setState({ offsetMs, now: truncateToMinute(Date.now() + offsetMs) });
}

/** Advances `now` at each full minute. Returns the function that stops the timer. */
export function startMinuteTimer() {
  let timer;
  function advanceClock() {
    const serverTime = getServerTime();
    useClockStore.setState({ now: truncateToMinute(serverTime) });
    timer = setTimeout(advanceClock, MINUTE_MS - (serverTime % MINUTE_MS));
  }
  advanceClock();
  return () => clearTimeout(timer);
}
