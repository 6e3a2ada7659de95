import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { createNativeServices } from './services/createNativeServices';

const services = createNativeServices();

registerRootComponent(function Root() {
  return <App services={services} />;
});
