import { uuid } from 'expo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';

import type { Cue } from '../domain/settings';
import { deviceClock } from './deviceClock';
import { deviceStorage } from './deviceStorage';
import type { Services } from './services';

const CUE_ASSETS: Record<Cue, number> = {
  star: require('../../assets/sounds/star.wav'),
  setback: require('../../assets/sounds/setback.wav'),
  celebration: require('../../assets/sounds/celebration.wav'),
};

function playHaptic(): Promise<void> {
  // On Android, impactAsync needs the VIBRATE permission; performAndroidHapticsAsync needs none.
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function createDeviceServices(): Services {
  return {
    platform: Platform.OS,
    clock: deviceClock,
    createId: () => uuid.v4(),
    logError: (message) => console.error(message),
    ...deviceStorage,
    setAudioMode: setAudioModeAsync,
    createAudioPlayer: (cue) =>
      createAudioPlayer(CUE_ASSETS[cue], { keepAudioSessionActive: true }),
    playHaptic,
    setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    setAccessibilityFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
