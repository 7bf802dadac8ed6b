import { type PropsWithChildren, type ReactNode, use, useRef, useState } from 'react';
import { type HostInstance, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { acceptTap } from '../doubleTapFilter';
import { OverlayBannerContext } from './OverlayBannerContext';
import { OverlayShownContext } from './OverlayTitle';
import { useFocusReturn } from './useFocusReturn';

interface OverlayProps extends PropsWithChildren {
  /** Called for a tap on the scrim, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
}

/**
 * The native modal around a `Sheet` or `ConfirmDialog`, open while mounted. To go from one to the
 * other, swap the children: iOS cannot present a modal while another is being dismissed.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = use(OverlayBannerContext);
  const [isShown, setIsShown] = useState(false);
  const scrimRef = useRef<HostInstance>(null);
  useFocusReturn();

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={layoutStyles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[layoutStyles.fill, { paddingTop: insets.top + SPACING.sm }]}
        >
          <View
            ref={scrimRef}
            testID="scrim"
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => acceptTap(scrimRef, event) && onClose()}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
          {banner}
          <OverlayShownContext value={isShown}>{children}</OverlayShownContext>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
