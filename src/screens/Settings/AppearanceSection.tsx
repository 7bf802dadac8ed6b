import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { FONT_CHOICES, PALETTE_CHOICES, THEME_CHOICES } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectDevice } from '../../store/slices/device';
import { selectSettings } from '../../store/slices/settings';
import { changeSettings } from '../../store/thunks/settings';
import { useLayout } from '../../theme/layout';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { PalettePreview } from './PalettePreview';
import { PreviewPicker } from './PreviewPicker';

const THEME_ICONS = { light: SunIcon, dark: MoonIcon, system: DeviceMobileIcon };

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { isSystemMotionReduced } = useAppSelector(selectDevice);
  const { isLargeText, isNarrow } = useLayout();
  // A large sample would leave too little width for the font's name.
  const hasBodySample = !(isLargeText && isNarrow);

  return (
    <Section title={t('settings.appearance')}>
      <SegmentedControl
        label={t('settings.theme')}
        segments={THEME_CHOICES.map((theme) => ({
          value: theme,
          title: t(`settings.themes.${theme}`),
          icon: THEME_ICONS[theme],
        }))}
        value={settings.theme}
        onChange={(theme) => dispatch(changeSettings({ theme }))}
      />
      <PreviewPicker
        label={t('settings.palette')}
        options={PALETTE_CHOICES.map((palette) => ({
          value: palette,
          title: t(`settings.palettes.${palette}`),
          preview: (
            <ThemeProvider palette={palette}>
              <PalettePreview />
            </ThemeProvider>
          ),
        }))}
        value={settings.palette}
        onChange={(palette) => dispatch(changeSettings({ palette }))}
      />
      <PreviewPicker
        label={t('settings.font')}
        options={FONT_CHOICES.map((font) => ({
          value: font,
          title: t(`settings.fonts.${font}`),
          preview: (
            <ThemeProvider font={font}>
              <Text variant="headline">{t('settings.fontSample.heading')}</Text>
              {hasBodySample && <Text variant="caption">{t('settings.fontSample.body')}</Text>}
            </ThemeProvider>
          ),
        }))}
        value={settings.font}
        onChange={(font) => dispatch(changeSettings({ font }))}
      />
      <RowGroup>
        <SwitchRow
          title={t('settings.reduceMotion')}
          detail={t(
            isSystemMotionReduced
              ? 'settings.reduceMotionSystemDetail'
              : 'settings.reduceMotionDetail',
          )}
          value={settings.reduceMotion}
          onChange={(reduceMotion) => dispatch(changeSettings({ reduceMotion }))}
        />
      </RowGroup>
    </Section>
  );
}
