import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { layoutStyles } from '../theme/layout';
import { CaptionIcon } from './CaptionIcon';
import { Text } from './Text';

/** An inline error, announced when it appears. */
export function ErrorMessage({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={layoutStyles.row}>
      <CaptionIcon glyph={WarningCircleIcon} color="error" size={20} />
      <Text variant="caption" style={layoutStyles.fill}>
        {message}
      </Text>
    </View>
  );
}
