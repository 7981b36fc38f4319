import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Increases on each sign-out, and not on a sign-in. */
export function useEndedSessionCount(): number {
  const { session } = useServices();
  const [count, setCount] = useState(0);

  useEffect(
    () =>
      session.subscribeToAccountChange(({ account }) => {
        if (!account) {
          setCount(previousCount => previousCount + 1);
        }
      }),
    [session],
  );

  return count;
}
