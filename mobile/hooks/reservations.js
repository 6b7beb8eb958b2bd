import { createItemWrite, useApiMutation, useBuildingQuery } from './apiQueries';

export function useReservationsQuery(options) {
  return useBuildingQuery(
    ['reservations'],
    (api) => api.sendRequest('GET', '/reservations'),
    options,
  );
}

export function useCreateReservationMutation() {
  return useApiMutation((api, body) => api.sendRequest('POST', '/reservations', { body }));
}

export function useUpdateReservationMutation() {
  return useApiMutation(createItemWrite('PATCH', '/reservations/{id}'));
}

export function useCompleteReservationMutation() {
  return useApiMutation(createItemWrite('POST', '/reservations/{id}/complete'));
}

export function useCancelReservationMutation() {
  return useApiMutation(createItemWrite('DELETE', '/reservations/{id}'));
}
