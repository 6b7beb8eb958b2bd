import { isRetryableError } from '../api/errors';
import { useBuilding, useBuildingStore } from '../stores/buildingStore';
import { useUserId } from '../stores/sessionStore';
import { createItemWrite, useApiMutation, useBuildingQuery } from './apiQueries';

export function useIsAdmin() {
  return useBuilding()?.adminId === useUserId();
}

export function useMembersQuery(options) {
  return useBuildingQuery(
    ['members'],
    (api, id) => api.sendRequest('GET', '/buildings/{id}/members', { params: { path: { id } } }),
    options,
  );
}

export function useRegisterBuildingMutation() {
  return useApiMutation((api, body) => {
    useBuildingStore.setState({ registeredBuildingId: body.id, pendingInviteCode: null });
    return api.sendRequest('POST', '/buildings', { body });
  });
}

export function useJoinBuildingMutation() {
  return useApiMutation((api, body) => api.sendRequest('POST', '/buildings/join', { body }));
}

export function useUpdateBuildingMutation() {
  return useApiMutation(createItemWrite('PATCH', '/buildings/{id}'));
}

export function useRegenerateCodeMutation() {
  return useApiMutation(createItemWrite('POST', '/buildings/{id}/code/regenerate'));
}

export function useTransferAdminMutation() {
  return useApiMutation(createItemWrite('PUT', '/buildings/{id}/admin'), {
    alreadyAppliedCode: 'admin_required',
  });
}

function deleteMembership(api, { id, userId, regenerateCode }) {
  const params = { path: { id, userId }, query: { regenerateCode } };
  return api.sendRequest('DELETE', '/buildings/{id}/members/{userId}', { params });
}

export function useRemoveMemberMutation() {
  return useApiMutation(deleteMembership, { alreadyAppliedCode: 'forbidden' });
}

export function useLeaveBuildingMutation() {
  const userId = useUserId();
  return useApiMutation(async (api, { id }) => {
    // Set before the request, because the socket event can arrive before the response.
    useBuildingStore.setState({ isLeaving: true });
    try {
      await deleteMembership(api, { id, userId });
    } catch (error) {
      // Without a refusal, the server may still have ended the membership.
      useBuildingStore.setState({ isLeaving: isRetryableError(error) });
      throw error;
    }
  });
}
