import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns the id of the row that a form creates. A retry reuses it, so it creates no second row. */
export function useClientId() {
  const [id] = useState(() => randomUUID());
  return id;
}
