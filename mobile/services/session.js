import { jwtDecode } from 'jwt-decode';

import { resetBuildingStore, useBuildingStore } from '../stores/buildingStore';
import { hideSnackbar, removeSheetAndDialog } from '../stores/overlayStore';
import { useSessionStore } from '../stores/sessionStore';
import { deletePersistedQueries } from './queryCache';

/** Keeps the session store and the token storage in step. */
export function createSession({ tokenStorage, localNotifications }) {
  const endListeners = [];

  function setTokens(tokens) {
    useSessionStore.setState({
      tokens,
      userId: jwtDecode(tokens.accessToken).sub,
      endReason: null,
    });
  }

  async function restoreSession() {
    if (useSessionStore.getState().isRestored) return;
    try {
      await useBuildingStore.persist.rehydrate();
      const tokens = await tokenStorage.loadTokens();
      if (tokens) setTokens(tokens);
    } finally {
      useSessionStore.setState({ isRestored: true });
    }
  }

  async function saveTokens(tokens) {
    setTokens(tokens);
    await tokenStorage.saveTokens(tokens);
  }

  async function startSession(tokens) {
    // The stored building can outlive the tokens of its member.
    useBuildingStore.setState({ building: null, formerBuildingName: null });
    await saveTokens(tokens);
  }

  /** Removes everything that belongs to the account from this phone. */
  async function endSession(reason) {
    const endReason = useSessionStore.getState().isDeletionRequested ? 'deleted' : reason;
    removeSheetAndDialog();
    hideSnackbar();
    useSessionStore.setState({ tokens: null, userId: null, endReason });
    resetBuildingStore();
    await Promise.all([
      tokenStorage.deleteTokens(),
      deletePersistedQueries(),
      localNotifications.clearNotifications(),
      ...endListeners.map((listener) => listener()),
    ]);
  }

  /** Calls `listener` whenever a session ends: by sign-out, expiry or account deletion. */
  function addEndListener(listener) {
    endListeners.push(listener);
  }

  return {
    getTokens: () => useSessionStore.getState().tokens,
    restoreSession,
    startSession,
    saveTokens,
    endSession,
    addEndListener,
  };
}
