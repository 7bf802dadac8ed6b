import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { AppState } from 'react-native';

import type { Weekday } from '../domain/localDay';
import { useServices } from '../hooks/useServices';
import { createDateFormats, DateFormatsContext } from '../i18n/dateFormats';
import { i18n } from '../i18n/i18n';
import { type Locales, selectLocales } from '../i18n/locales';
import { useAppSelector } from '../store/hooks/redux';
import { selectDevice } from '../store/slices/device';

/** Reads the phone's languages and first weekday at launch and on each resume. */
function useRegionalSettings(): Locales & { firstWeekday: Weekday } {
  const { clock } = useServices();
  const [preferredLocales, setPreferredLocales] = useState(() => clock.getLocales());
  const [firstWeekday, setFirstWeekday] = useState(() => clock.getFirstWeekday());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      setPreferredLocales(clock.getLocales());
      setFirstWeekday(clock.getFirstWeekday());
    });
    return () => subscription.remove();
  }, [clock]);

  return { ...selectLocales(preferredLocales), firstWeekday };
}

/** Sets the language of all messages and provides the date formats that go with it. */
export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { today, uses24HourClock } = useAppSelector(selectDevice);
  const { messageLocale, dateLocale, firstWeekday } = useRegionalSettings();

  useLayoutEffect(() => void i18n.changeLanguage(messageLocale), [messageLocale]);

  const dateFormats = useMemo(
    () => createDateFormats({ today, locale: dateLocale, uses24HourClock, firstWeekday }),
    [today, dateLocale, uses24HourClock, firstWeekday],
  );
  return <DateFormatsContext value={dateFormats}>{children}</DateFormatsContext>;
}
