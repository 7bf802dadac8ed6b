import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { Overlay } from '../../../components/overlay/Overlay';
import { Screen, ScreenFooter, useBodyStyle } from '../../../components/Screen';
import { useOverflowDivider } from '../../../components/useOverflowDivider';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { SPACING } from '../../../theme/tokens';
import { WriteFailureBanner } from '../failure/WriteFailureBanner';
import { ScreenHeader } from '../header/ScreenHeader';
import { DiscardDialog } from './DiscardDialog';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  /** While true, leaving the screen asks first. */
  isDirty: boolean;
  /** Closes the screen when it becomes true. */
  isSaved: boolean;
  /** Shown above `actions`. */
  errorMessage?: string;
  actions: ReactNode;
}

/** A scrolling form whose `actions` stay above the keyboard. */
export function FormScreen({
  title,
  isDirty,
  isSaved,
  errorMessage,
  actions,
  children,
}: FormScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const bodyStyle = useBodyStyle({ hasFooter: true });
  const dividerProps = useOverflowDivider({ hasFooter: true });
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [footerSize, handleFooterLayout] = useMeasuredSize();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function closeDialog(): void {
    setBlockedAction(null);
  }

  function discardChanges(action: NavigationAction): void {
    closeDialog();
    navigation.dispatch(action);
  }

  return (
    <Screen header={<ScreenHeader title={title} />} hasInput>
      <WriteFailureBanner />
      <KeyboardAwareScrollView
        {...dividerProps}
        bottomOffset={footerSize.height + SPACING.xxxl}
        // Screen already shrinks this view, which only has to reveal the focused input.
        extraKeyboardSpace={-keyboardHeight}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[bodyStyle, { gap: SPACING.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <ScreenFooter onLayout={handleFooterLayout}>
        {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
        {actions}
      </ScreenFooter>
      {blockedAction && (
        <Overlay onClose={closeDialog}>
          <DiscardDialog onDiscard={() => discardChanges(blockedAction)} onCancel={closeDialog} />
        </Overlay>
      )}
    </Screen>
  );
}
