import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { Period } from '../../../domain/period';
import { useDateFormats } from '../../../i18n/dateFormats';

interface ReportHeadingProps {
  name: string;
  period: Period;
}

export function ReportHeading({ name, period }: ReportHeadingProps): ReactNode {
  const { formatDateRange } = useDateFormats();
  return (
    <View>
      <Text selectable variant="overline" color="textSecondary">
        {formatDateRange(period.firstDay, period.lastDay)}
      </Text>
      <Text selectable role="heading" variant="headline">
        {name}
      </Text>
    </View>
  );
}
