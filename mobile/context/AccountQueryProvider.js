import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';

import { createPersistOptions, createQueryClient } from '../services/queryCache';

/** Render it with `key={userId}`, so that each account gets a cache of its own. */
export default function AccountQueryProvider({ userId, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
