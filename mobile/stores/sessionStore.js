import { create } from 'zustand';

/** Who is signed in. services/session.js starts and ends the session. */
export const useSessionStore = create(() => ({
  isRestored: false,
  userId: null,
  tokens: null,
  /** Why the last session ended: 'signedOut', 'expired' or 'deleted'. */
  endReason: null,
  /** True from a deletion request until its dialog closes. A revoked sign-in then means deleted. */
  isDeletionRequested: false,
}));

export function useUserId() {
  return useSessionStore((state) => state.userId);
}
