import type { ReactNode } from 'react';

import { Grid } from '../../components/Grid';
import type { Person } from '../../domain/person';
import { layoutStyles } from '../../theme/layout';
import { BehaviorButton } from './BehaviorButton';
import type { BehaviorGrid } from './layout/behaviorGrid';
import type { LogHandler } from './useLogHandler';

interface BehaviorButtonGridProps {
  person: Person;
  grid: BehaviorGrid;
  onLog: LogHandler;
}

export function BehaviorButtonGrid({ person, grid, onLog }: BehaviorButtonGridProps): ReactNode {
  if (grid.behaviors.length === 0) return null;
  return (
    <Grid columnCount={grid.columnCount}>
      {grid.behaviors.map((behavior, index) => (
        <BehaviorButton
          key={behavior.id}
          person={person}
          behavior={behavior}
          index={index}
          emojiSize={grid.emojiSize}
          textVariant={grid.textVariant}
          style={layoutStyles.grow}
          onPress={() => onLog({ kind: behavior.kind, behaviors: [behavior] })}
        />
      ))}
    </Grid>
  );
}
