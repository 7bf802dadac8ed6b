import { type ReactNode, useState } from 'react';

import { App } from '../../src/App';
import { createStore } from '../../src/store/store';
import { startApp } from '../../src/store/thunks/startup';
import { PreviewFrame } from './PreviewFrame';
import { createPreviewServices } from './previewServices';
import { useQueryParameter } from './useQueryParameter';

function ScenarioApp(): ReactNode {
  const scenarioName = useQueryParameter('scenario');
  const [appProps] = useState(() => {
    const services = createPreviewServices(scenarioName);
    const store = createStore(services);
    void store.dispatch(startApp());
    return { services, store };
  });
  return <App {...appProps} />;
}

export function PreviewApp(): ReactNode {
  const launchId = useQueryParameter('launchId');
  return (
    <PreviewFrame>
      <ScenarioApp key={launchId} />
    </PreviewFrame>
  );
}
