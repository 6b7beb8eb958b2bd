import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { getDeviceId } from '../services/deviceId';
import { useIsOffline } from '../stores/connectionStore';

function useSessionMutation(path) {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: async (body) =>
      session.startSession(await api.sendAnonymousRequest('POST', path, { body })),
  });
}

export function useSignInMutation() {
  return useSessionMutation('/auth/login');
}

export function useSignUpMutation() {
  return useSessionMutation('/auth/signup');
}

export function useForgotPasswordMutation() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body) => api.sendAnonymousRequest('POST', '/auth/forgot', { body }),
  });
}

export function useResetPasswordMutation() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body) => api.sendAnonymousRequest('POST', '/auth/reset', { body }),
  });
}

/** Signs out on this phone whether or not the server can be told. */
export function useSignOutMutation() {
  const { api, pushGateway, session } = useServices();
  const isOffline = useIsOffline();

  async function revokeSignIn({ refreshToken }) {
    await Promise.allSettled([pushGateway.unregister(await getDeviceId())]);
    await Promise.allSettled([
      api.sendAnonymousRequest('POST', '/auth/logout', { body: { refreshToken } }),
    ]);
  }

  return useMutation({
    async mutationFn() {
      const revocation = revokeSignIn(session.getTokens());
      if (!isOffline) await revocation;
      await session.endSession('signedOut');
    },
  });
}
