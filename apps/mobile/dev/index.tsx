import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../App';
import { createBrowserServices } from './browser/createBrowserServices';

const services = createBrowserServices();

// The browser console and Playwright operate the fakes through `window.previewServices`.
Object.assign(window, { previewServices: services });

function Preview(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Preview);
