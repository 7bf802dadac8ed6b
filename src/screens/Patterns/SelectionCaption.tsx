import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';

/** The figures of a chart's selected bar, or a hint while `text` is undefined. */
export function SelectionCaption({ text }: { text: string | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant={text === undefined ? 'caption' : 'label'} isCentered>
      {text ?? t('patterns.tapHint')}
    </Text>
  );
}
