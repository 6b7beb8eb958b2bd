import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { ACCOUNT_QUERY_KEY } from '../services/queryCache';
import { useSessionStore, useUserId } from '../stores/sessionStore';
import { useApiMutation } from './apiQueries';

const EXPORT_FILE_NAME = 'nextbay-data.json';

async function fetchAccount(api) {
  const user = await api.sendRequest('GET', '/me');
  const params = { path: { id: user.buildingId } };
  const building = user.buildingId && (await api.sendRequest('GET', '/buildings/{id}', { params }));
  return { user, building };
}

/** The signed-in user and their building, in one query so that the two never disagree. */
export function useAccountQuery(options) {
  const { api } = useServices();
  const isSignedIn = useUserId() !== null;
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => fetchAccount(api),
    enabled: isSignedIn,
    ...options,
  });
}

export function useUpdateUserMutation() {
  return useApiMutation((api, body) => api.sendRequest('PATCH', '/me', { body }));
}

export function useDeleteAccountMutation() {
  const { api, session } = useServices();
  useEffect(() => () => useSessionStore.setState({ isDeletionRequested: false }), []);
  return useMutation({
    async mutationFn() {
      useSessionStore.setState({ isDeletionRequested: true });
      await api.sendRequest('DELETE', '/me');
      await session.endSession('deleted');
    },
  });
}

export function useExportAccountMutation() {
  const { api, sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const data = await api.sendRequest('GET', '/me/export');
      await sharing.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(data, null, 2));
    },
  });
}
