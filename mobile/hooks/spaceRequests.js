import { createItemWrite, useApiMutation, useBuildingQuery } from './apiQueries';

export function useSpaceRequestsQuery(options) {
  return useBuildingQuery(
    ['spaceRequests'],
    (api) => api.sendRequest('GET', '/space-requests'),
    options,
  );
}

export function useCreateSpaceRequestMutation() {
  return useApiMutation((api, body) => api.sendRequest('POST', '/space-requests', { body }));
}

export function useWithdrawSpaceRequestMutation() {
  return useApiMutation(createItemWrite('DELETE', '/space-requests/{id}'));
}
