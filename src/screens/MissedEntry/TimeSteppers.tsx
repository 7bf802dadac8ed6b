import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { addLocalMinutes } from '../../domain/backdatedEntry';
import type { LocalTime } from '../../domain/localDateTime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormats } from '../../i18n/dateFormats';
import { useTheme } from '../../theme/theme';

const MINUTE_STEP = 5;

interface TimeSteppersProps {
  value: LocalTime;
  isInvalid: boolean;
  onChange: (value: LocalTime) => void;
}

/** Returns the signed minutes from `localTime` to the next multiple of `MINUTE_STEP` in `direction`. */
function getMinuteStep(localTime: LocalTime, direction: -1 | 1): number {
  const remainder = Number(localTime.slice(-2)) % MINUTE_STEP;
  return direction === 1 ? MINUTE_STEP - remainder : -(remainder || MINUTE_STEP);
}

export function TimeSteppers({ value, isInvalid, onChange }: TimeSteppersProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formattedTime = useDateFormats().formatTime(value);
  useAnnouncement(formattedTime);

  function stepTime(unit: 'hour' | 'minute', direction: -1 | 1): void {
    const minuteCount =
      unit === 'hour' ? direction * minutesInHour : getMinuteStep(value, direction);
    onChange(addLocalMinutes(value, minuteCount));
  }

  return (
    <Card isPadded style={isInvalid && { borderColor: colors.error }}>
      <Text variant="display" isCentered>
        {formattedTime}
      </Text>
      {(['hour', 'minute'] as const).map((unit) => (
        <Stepper
          key={unit}
          decreaseLabel={t(`missedEntry.${unit}.decrease`)}
          increaseLabel={t(`missedEntry.${unit}.increase`)}
          onStep={(direction) => stepTime(unit, direction)}
        >
          <Text variant="title" isCentered>
            {t(`missedEntry.${unit}.label`)}
          </Text>
        </Stepper>
      ))}
    </Card>
  );
}
