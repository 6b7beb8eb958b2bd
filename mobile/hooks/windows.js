import { createItemWrite, useApiMutation, useBuildingQuery } from './apiQueries';

export function useWindowsQuery(options) {
  const params = { query: { open: 1, scheduled: 1 } };
  return useBuildingQuery(
    ['windows'],
    (api) => api.sendRequest('GET', '/windows', { params }),
    options,
  );
}

export function useCreateWindowMutation() {
  return useApiMutation((api, body) => api.sendRequest('POST', '/windows', { body }));
}

export function useUpdateWindowMutation() {
  return useApiMutation(createItemWrite('PATCH', '/windows/{id}'));
}

export function useEndWindowMutation() {
  return useApiMutation(createItemWrite('POST', '/windows/{id}/end'));
}
