// What every resource's query and mutation hooks build on.
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { isRetryableError } from '../api/errors';
import { useServices } from '../context/ServicesContext';
import { BUILDING_QUERY_KEY } from '../services/queryCache';
import { useBuilding } from '../stores/buildingStore';

const POLL_INTERVAL_MS = 10_000;

/** Query options for a screen: it polls while focused, and fetches nothing while hidden. */
export function useFocusPolling() {
  return { subscribed: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}

/** Queries data of the current building. `fetchData` receives the API client and the building id. */
export function useBuildingQuery(key, fetchData, options) {
  const { api } = useServices();
  const { id } = useBuilding();
  return useQuery({
    queryKey: [...BUILDING_QUERY_KEY, id, ...key],
    queryFn: () => fetchData(api, id),
    ...options,
  });
}

/**
 * A write. It stays pending until the visible data is refetched, so no screen shows the old state
 * after it. A refusal refetches too, because it often means that the data was out of date.
 *
 * `alreadyAppliedCode` is the refusal that a retry gets if the first attempt succeeded but its
 * response was lost. It then counts as success.
 */
export function useApiMutation(sendWrite, { alreadyAppliedCode } = {}) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const hasLostResponse = useRef(false);
  return useMutation({
    async mutationFn(variables) {
      try {
        return await sendWrite(api, variables);
      } catch (error) {
        if (hasLostResponse.current && alreadyAppliedCode && error.code === alreadyAppliedCode)
          return undefined;
        hasLostResponse.current = isRetryableError(error);
        throw error;
      }
    },
    onSuccess: () => queryClient.invalidateQueries(),
    onError() {
      queryClient.invalidateQueries();
    },
  });
}

/** Returns a `sendWrite` function for a route whose path has `{id}`. Other variables are its body. */
export function createItemWrite(method, path) {
  return (api, { id, ...body }) =>
    api.sendRequest(method, path, {
      params: { path: { id } },
      body: Object.keys(body).length > 0 ? body : undefined,
    });
}
