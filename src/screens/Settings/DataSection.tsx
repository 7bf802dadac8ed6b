import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { useQuery } from '../../store/hooks/useQuery';
import { selectArchivedPeople } from '../../store/slices/people';
import { loadAllRecordCounts } from '../../store/thunks/recordCounts';
import { wipeAllData } from '../../store/thunks/startup';
import { WipeDialog } from '../common/failure/WipeDialog';

/** A separate component, so that the records are counted only while the dialog is open. */
function WipeConfirmation({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { data: recordCounts } = useQuery(loadAllRecordCounts);

  async function wipeAndLeave(): Promise<void> {
    await dispatch(wipeAllData());
    onClose();
    navigation.popToTop();
  }

  return <WipeDialog recordCounts={recordCounts} onConfirm={wipeAndLeave} onClose={onClose} />;
}

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const archivedCount = useAppSelector(selectArchivedPeople).length;
  const [isWipeOpen, setIsWipeOpen] = useState(false);

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <ActionRow
          title={t('archivedPeople.title')}
          label={t('settings.archivedLabel', { personCount: archivedCount })}
          trailing={
            <>
              <Text variant="monospace" color="textSecondary">
                {archivedCount}
              </Text>
              <Icon glyph={CaretRightIcon} size={20} />
            </>
          }
          onPress={() => navigation.navigate('ArchivedPeople')}
        />
        <ActionRow
          title={t('privacy.title')}
          trailing={<Icon glyph={CaretRightIcon} size={20} />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Notice icon={LockSimpleIcon} message={t('settings.privacy')} isInGroup />
      </RowGroup>
      <Button
        title={t('wipe.action')}
        icon={TrashIcon}
        variant="destructive"
        onPress={() => setIsWipeOpen(true)}
      />
      {isWipeOpen && <WipeConfirmation onClose={() => setIsWipeOpen(false)} />}
    </Section>
  );
}
