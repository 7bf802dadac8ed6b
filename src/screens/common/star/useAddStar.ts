import { type Burst, useBurst } from '../../../components/motion/useBurst';
import type { Behavior } from '../../../domain/behavior';
import { useAppDispatch } from '../../../store/hooks/redux';
import { logEntry } from '../../../store/thunks/logEntry';

/** Returns a press handler that starts `burst` and logs a star for each of `personIds`. */
export function useAddStar(
  personIds: string[],
  behaviors?: Behavior[],
): { burst: Burst; addStar: () => void } {
  const dispatch = useAppDispatch();
  const burst = useBurst();

  function addStar(): void {
    burst.startBurst();
    void dispatch(logEntry({ personIds, kind: 'star', behaviors }));
  }

  return { burst, addStar };
}
