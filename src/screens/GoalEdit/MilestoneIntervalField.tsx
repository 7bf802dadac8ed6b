import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MILESTONE_INTERVALS, type MilestoneInterval } from '../../domain/goal';

interface MilestoneIntervalFieldProps {
  value: MilestoneInterval | null;
  onChange: (value: MilestoneInterval | null) => void;
}

export function MilestoneIntervalField({
  value,
  onChange,
}: MilestoneIntervalFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('goalEdit.milestone.interval');
  const hint =
    value === null
      ? t('goalEdit.milestone.hint')
      : t('goalEdit.milestone.intervalHint', { interval: value });

  return (
    <Field label={label} hint={hint}>
      <SegmentedControl<MilestoneInterval | 'none'>
        label={label}
        segments={[
          { value: 'none', title: t('form.off'), label: t('goalEdit.milestone.none') },
          ...MILESTONE_INTERVALS.map((interval) => ({
            value: interval,
            title: String(interval),
            label: t('goals.everyStars', { interval }),
          })),
        ]}
        value={value ?? 'none'}
        onChange={(interval) => onChange(interval === 'none' ? null : interval)}
      />
    </Field>
  );
}
