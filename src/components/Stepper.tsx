import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../theme/layout';
import { IconButton } from './IconButton';

interface StepperProps extends PropsWithChildren {
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (direction: -1 | 1) => void;
}

/** Minus and plus buttons around `children`, which show the value. */
export function Stepper({
  decreaseLabel,
  increaseLabel,
  onStep,
  children,
}: StepperProps): ReactNode {
  return (
    <View style={layoutStyles.row}>
      <IconButton icon={MinusIcon} label={decreaseLabel} isRaised onPress={() => onStep(-1)} />
      <View style={layoutStyles.fill}>{children}</View>
      <IconButton icon={PlusIcon} label={increaseLabel} isRaised onPress={() => onStep(1)} />
    </View>
  );
}
