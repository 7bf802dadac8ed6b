import { ArticleIcon } from 'phosphor-react-native/src/icons/Article';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useLayout } from '../../theme/layout';
import { useTextMetrics } from '../../theme/textMetrics';
import { ScreenHeader } from '../common/header/ScreenHeader';

/** The width of the back button, the gaps, and the Summary button's icon and padding. */
const RESERVED_WIDTH = 144;
/** The same on a narrow screen, where the button has no icon. */
const NARROW_RESERVED_WIDTH = 116;

interface HistoryHeaderProps {
  personName: string;
  onOpenSummary: () => void;
}

/** The Summary button shows only its icon if its text would force a break in a word of the title. */
export function HistoryHeader({ personName, onOpenSummary }: HistoryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { width, isNarrow } = useLayout();
  const { estimateLabelWidth, estimateWordWidth } = useTextMetrics();
  const title = t('history.title', { name: personName });
  const label = t('summary.title');
  const reservedWidth = isNarrow ? NARROW_RESERVED_WIDTH : RESERVED_WIDTH;
  const titleWidth = width - reservedWidth - estimateLabelWidth(label, 'control');

  const summaryButton =
    estimateWordWidth([title], 'headerTitle') > titleWidth ? (
      <IconButton icon={ArticleIcon} label={label} isRaised onPress={onOpenSummary} />
    ) : (
      <Button
        title={label}
        icon={isNarrow ? undefined : ArticleIcon}
        variant="secondary"
        size="small"
        onPress={onOpenSummary}
      />
    );

  return <ScreenHeader title={title} action={summaryButton} />;
}
