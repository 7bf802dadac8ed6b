import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { OptionCell } from './OptionCell';

type Choice = 'keep' | 'change' | 'off' | 'on';

interface MixedOptionProps extends PropsWithChildren {
  title: string;
  detail: string;
  /** The choices that follow "keep". */
  choices: Choice[];
  value: Choice;
  onChange: (choice: Choice) => void;
}

/** An option on which the people differ. `children` go below its choices. */
export function MixedOption({
  title,
  detail,
  choices,
  value,
  onChange,
  children,
}: MixedOptionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionCell>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      <SegmentedControl
        label={title}
        segments={(['keep', ...choices] as const).map((choice) => ({
          value: choice,
          title: t(`peopleOptions.choice.${choice}`),
          label: t(`peopleOptions.choiceLabel.${choice}`, { option: title }),
        }))}
        value={value}
        onChange={onChange}
      />
      {children}
    </OptionCell>
  );
}
