// In each of these mutations, `id` is the id of the space.
import { createItemWrite, useApiMutation } from './apiQueries';

export function useSetRecurrenceRuleMutation() {
  return useApiMutation(createItemWrite('PUT', '/spaces/{id}/recurrence-rule'));
}

export function useSkipOccurrenceMutation() {
  return useApiMutation(createItemWrite('POST', '/spaces/{id}/recurrence-rule/skip'));
}

export function useDeleteRecurrenceRuleMutation() {
  return useApiMutation((api, { id, ...query }) =>
    api.sendRequest('DELETE', '/spaces/{id}/recurrence-rule', { params: { path: { id }, query } }),
  );
}
