import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { OverlayBannerContext } from '../components/overlay/OverlayBannerContext';
import { RootNavigator } from '../navigation/RootNavigator';
import { WriteFailureBanner } from '../screens/common/failure/WriteFailureBanner';
import { DamageScreen } from '../screens/Failure/DamageScreen';
import { RecoveryResultScreen } from '../screens/Failure/RecoveryResultScreen';
import { RenderErrorBoundary } from '../screens/Failure/RenderErrorBoundary';
import { StartupFailureScreen } from '../screens/Failure/StartupFailureScreen';
import { useAppSelector } from '../store/hooks/redux';
import { selectDamage } from '../store/slices/damage';
import { selectStartup } from '../store/slices/startup';
import { FONT_ASSETS } from '../theme/fonts';
import { DatabaseMaintenance } from './DatabaseMaintenance';
import { DeviceListener } from './DeviceListener';
import { StoreAnnouncer } from './StoreAnnouncer';
import { UndoTimer } from './UndoTimer';

const OVERLAY_BANNER = <WriteFailureBanner />;

/** Holds the splash screen until the data and the fonts have loaded, so that nothing flashes. */
export function Startup(): ReactNode {
  const startup = useAppSelector(selectStartup);
  const damage = useAppSelector(selectDamage);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (damage.status === 'recovered') return <RecoveryResultScreen report={damage.report} />;
  if (damage.status === 'reviewing') return <DamageScreen canContinue />;
  if (startup.status === 'failed') {
    if (damage.status === 'detected') return <DamageScreen canContinue={false} />;
    return <StartupFailureScreen reason={startup.reason} />;
  }
  return (
    <RenderErrorBoundary>
      <DatabaseMaintenance />
      <DeviceListener />
      <UndoTimer />
      <StoreAnnouncer />
      <OverlayBannerContext value={OVERLAY_BANNER}>
        <RootNavigator />
      </OverlayBannerContext>
    </RenderErrorBoundary>
  );
}
