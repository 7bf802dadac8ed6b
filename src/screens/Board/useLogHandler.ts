import { useRef } from 'react';

import { getLastPressedRef } from '../../components/lastPressedControl';
import type { Burst } from '../../components/motion/useBurst';
import type { Flight } from '../../components/motion/useFlight';
import { getTokenSlotRange } from '../../domain/goalSegments';
import { useAppDispatch } from '../../store/hooks/redux';
import { logEntry, type LogRequest } from '../../store/thunks/logEntry';
import type { GoalView } from './goal/useGoalView';
import { calculateSlotGrid } from './layout/slotGrid';

/** Logs one entry, and resolves to whether it was stored. */
export type LogHandler = (request: Omit<LogRequest, 'personIds'>) => Promise<boolean>;

interface LogHandlerOptions {
  personId: string;
  goalView: GoalView | null;
  burst: Burst;
  flight: Flight;
}

/** Returns the handler of every control that logs an entry. A star's animations start at once. */
export function useLogHandler({
  personId,
  goalView,
  burst,
  flight,
}: LogHandlerOptions): LogHandler {
  const dispatch = useAppDispatch();
  const pendingStarCount = useRef(0);

  /** The goal's progress counts only stored stars, so the slot is after those still being written. */
  function startTokenFlight({ goal, layout }: GoalView): void {
    const starNumber = goal.progress + pendingStarCount.current + 1;
    if (starNumber > goal.targetStars) return;

    const { slotCount, filledCount } = getTokenSlotRange({ ...goal, progress: starNumber });
    const targetCenter = calculateSlotGrid(slotCount, layout.slotArea).centers[filledCount - 1];
    if (targetCenter) {
      flight.startFlight({ sourceRef: getLastPressedRef(), targetId: starNumber, targetCenter });
    }
  }

  return async (request) => {
    const starCount = request.kind === 'star' ? 1 : 0;
    if (starCount > 0) {
      burst.startBurst();
      if (goalView) startTokenFlight(goalView);
    }
    pendingStarCount.current += starCount;
    const isStored = await dispatch(logEntry({ ...request, personIds: [personId] }));
    pendingStarCount.current -= starCount;
    return isStored;
  };
}
