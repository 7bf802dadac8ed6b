import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { RootNavigator } from '../navigation/RootNavigator';
import { RenderErrorBoundary } from '../screens/Failure/RenderErrorBoundary';
import { StartupFailureScreen } from '../screens/Failure/StartupFailureScreen';
import { useAppSelector } from '../store/hooks/redux';
import { selectStartup } from '../store/slices/startup';
import { FONT_ASSETS } from '../theme/fonts';
import { DeviceListener } from './DeviceListener';
import { FeedbackTimers } from './FeedbackTimers';
import { StoreAnnouncer } from './StoreAnnouncer';

/** Holds the splash screen until the data and the fonts have loaded, so that nothing flashes. */
export function Startup(): ReactNode {
  const startup = useAppSelector(selectStartup);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.status === 'failed') {
    return <StartupFailureScreen reason={startup.reason} attemptCount={startup.attemptCount} />;
  }
  return (
    <RenderErrorBoundary>
      <DeviceListener />
      <FeedbackTimers />
      <StoreAnnouncer />
      <RootNavigator />
    </RenderErrorBoundary>
  );
}
