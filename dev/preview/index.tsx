/**
 * The browser entry. Query parameters:
 * - `scenario`: a key of `SCENARIOS`, loaded into memory. Without it, the database is persistent.
 * - `fontScale`: the system text size, such as 2.
 * - `device=tablet`: uses the window's full width.
 */
import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { PreviewFrame } from './PreviewFrame';
import { createPreviewServices } from './previewServices';

const parameters = new URLSearchParams(window.location.search);
const services = createPreviewServices(parameters.get('scenario'));

registerRootComponent(() => (
  <PreviewFrame
    fontScale={Number(parameters.get('fontScale') ?? 1)}
    isTablet={parameters.get('device') === 'tablet'}
  >
    <App services={services} />
  </PreviewFrame>
));
