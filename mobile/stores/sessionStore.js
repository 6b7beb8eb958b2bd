import { create } from 'zustand';

/** Who is signed in. services/session.js is the only writer. */
export const useSessionStore = create(() => ({
  isRestored: false,
  userId: null,
  tokens: null,
  /** Why the last session ended: 'signedOut', 'expired' or 'deleted'. */
  endReason: null,
}));

export function useUserId() {
  return useSessionStore((state) => state.userId);
}
