import { type ReactNode, useState } from 'react';

import { App } from '../../src/App';
import { PreviewFrame } from './PreviewFrame';
import { createPreviewServices } from './previewServices';
import { useQueryParameter } from './useQueryParameter';

function ScenarioApp(): ReactNode {
  const scenarioName = useQueryParameter('scenario');
  const locale = useQueryParameter('locale');
  const [services] = useState(() => createPreviewServices(scenarioName, locale));
  return <App services={services} />;
}

export function PreviewApp(): ReactNode {
  const launchId = useQueryParameter('launchId');
  return (
    <PreviewFrame>
      <ScenarioApp key={launchId} />
    </PreviewFrame>
  );
}
