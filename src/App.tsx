import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n/i18n';
import { PreferencesProvider } from './root/PreferencesProvider';
import { Startup } from './root/Startup';
import type { Services } from './services/services';
import { createStore } from './store/store';
import { layoutStyles } from './theme/layout';

/** The whole app. The entry point supplies `services`, the safe area and the font scale. */
export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={layoutStyles.fill}>
            <KeyboardProvider>
              <PreferencesProvider>
                <Startup />
              </PreferencesProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
