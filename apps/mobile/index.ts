import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { pollPushMessages } from './src/application/startup';
import { createExpoServices } from './src/services/expo/createExpoServices';
import { defineBackgroundPollingTask } from './src/services/expo/expoBackgroundPolling';

const services = createExpoServices();

// A background launch may mount no component, so the task is defined at module scope.
defineBackgroundPollingTask(() => pollPushMessages(services));

registerRootComponent(() => createElement(App, { services }));
