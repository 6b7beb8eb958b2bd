import { create } from 'zustand';

import { MINUTE_MS } from '../utils/timeSteps';

/** Smaller differences are network latency, not a wrong phone clock. */
const OFFSET_TOLERANCE_MS = 2_000;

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
    useClockStore.setState({ offsetMs: serverTime - Date.now() });
  }
  useClockStore.setState({ now: truncateToMinute(serverTime) });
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
