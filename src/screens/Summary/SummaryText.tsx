import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';
import type { SummarySection } from './summarySections';

export function SummaryText({ sections }: { sections: SummarySection[] }): ReactNode {
  const styles = useStyles();
  return sections.map(({ heading, paragraphs }) => (
    <View key={heading ?? ''} style={[styles.section, heading !== null && styles.divided]}>
      {heading !== null && (
        <Text selectable role="heading" variant="overline" color="textSecondary">
          {heading}
        </Text>
      )}
      {paragraphs.map((sentences, index) => (
        <Text key={index} selectable variant="lead">
          {sentences.join(' ')}
        </Text>
      ))}
    </View>
  ));
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: SPACING.sm },
  divided: {
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
}));
