import { createItemWrite, useApiMutation, useBuildingQuery } from './apiQueries';

export function useSpacesQuery(options) {
  return useBuildingQuery(['spaces'], (api) => api.sendRequest('GET', '/spaces'), options);
}

export function useSpaceReservationsQuery(id, options) {
  return useBuildingQuery(
    ['spaces', id, 'reservations'],
    (api) => api.sendRequest('GET', '/spaces/{id}/reservations', { params: { path: { id } } }),
    options,
  );
}

export function useCreateSpaceMutation() {
  return useApiMutation((api, body) => api.sendRequest('POST', '/spaces', { body }));
}

export function useUpdateSpaceMutation() {
  return useApiMutation(createItemWrite('PATCH', '/spaces/{id}'));
}

export function useDeleteSpaceMutation() {
  return useApiMutation(createItemWrite('DELETE', '/spaces/{id}'));
}
