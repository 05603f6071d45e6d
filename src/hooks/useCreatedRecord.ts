import { useEffect, useEffectEvent } from 'react';

/** Calls `selectRecord` once for each id that a nested form returns in the route's parameters. */
export function useCreatedRecord(
  createdId: number | undefined,
  selectRecord: (id: number) => void,
): void {
  const selectCreatedRecord = useEffectEvent(selectRecord);
  useEffect(() => {
    if (createdId !== undefined) selectCreatedRecord(createdId);
  }, [createdId]);
}
