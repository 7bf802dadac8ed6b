import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { type Cue, CUES, getVolumeKey } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectSettings } from '../../store/slices/settings';
import { playCue } from '../../store/thunks/feedback';
import { changeSettings } from '../../store/thunks/settings';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { VolumeSlider } from './VolumeSlider';

function VolumeRow({ cue }: { cue: Cue }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useLayout();
  const storedVolume = useAppSelector((state) => selectSettings(state)[getVolumeKey(cue)]);
  // The dragged value, kept until its write has committed or failed.
  const [draftVolume, setDraftVolume] = useState<number | null>(null);
  const volume = draftVolume ?? storedVolume;

  async function saveVolume(newVolume: number): Promise<void> {
    setDraftVolume(newVolume);
    await dispatch(changeSettings({ [getVolumeKey(cue)]: newVolume }));
    setDraftVolume((current) => (current === newVolume ? null : current));
  }

  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        <View aria-hidden style={styles.labels}>
          <Text variant={isLargeText ? 'title' : 'bodyStrong'} style={layoutStyles.fill}>
            {t(`settings.cue.${cue}`)}
          </Text>
          <Text variant="monospace" color="textSecondary">
            {volume}
          </Text>
        </View>
        <VolumeSlider
          label={t(`settings.volume.${cue}`)}
          value={volume}
          onDrag={setDraftVolume}
          onChange={(value) => void saveVolume(value)}
        />
      </View>
      <IconButton
        icon={volume === 0 ? SpeakerSlashIcon : PlayIcon}
        label={t(`settings.preview.${cue}`)}
        isRaised
        disabled={volume === 0}
        onPress={() => dispatch(playCue(cue, volume))}
      />
    </View>
  );
}

export function SoundsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sounds')}>
      <RowGroup>
        {CUES.map((cue) => (
          <VolumeRow key={cue} cue={cue} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('settings.silentMode')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { ...layoutStyles.row, gap: SPACING.lg, paddingHorizontal: SPACING.md },
  labels: { ...layoutStyles.row, marginTop: SPACING.sm, marginBottom: -SPACING.xs },
});
