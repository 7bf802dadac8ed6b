import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n/i18n';
import { PreferencesProvider } from './root/PreferencesProvider';
import { Startup } from './root/Startup';
import type { Services } from './services/services';
import type { AppStore } from './store/store';
import { layoutStyles } from './theme/layout';

interface AppProps {
  services: Services;
  /** A store on `services`, to which the entry point has dispatched `startApp`. */
  store: AppStore;
}

/** The whole app. The entry point also supplies the safe area and the font scale. */
export function App({ services, store }: AppProps): ReactNode {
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
