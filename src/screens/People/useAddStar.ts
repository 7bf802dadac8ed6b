import { type Burst, useBurst } from '../../components/motion/useBurst';
import { useAppDispatch } from '../../store/hooks/redux';
import { logEntry } from '../../store/thunks/logEntry';

/** Returns a press handler that starts `burst` and logs a star for each of `personIds`. */
export function useAddStar(personIds: string[]): { burst: Burst; addStar: () => void } {
  const dispatch = useAppDispatch();
  const burst = useBurst();

  function addStar(): void {
    burst.startBurst();
    void dispatch(logEntry({ personIds, kind: 'star' }));
  }

  return { burst, addStar };
}
