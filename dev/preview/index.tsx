/**
 * The browser entry. Query parameters:
 * - `scenario`: a key of `SCENARIOS`, loaded into memory. Without it, the database is persistent.
 * - `locale`: the phone's language in a scenario, such as de-DE.
 * - `fontScale`: the system text size, such as 2.
 * - `device=tablet`: uses the window's full width, as does a window the height of a rotated phone.
 * - `launchId`: any value. A change restarts the app, which is faster than reloading the page.
 */
import { registerRootComponent } from 'expo';

import { PreviewApp } from './PreviewApp';

registerRootComponent(PreviewApp);
