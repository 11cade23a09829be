import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createNativeServices } from '@/platform/native-services';

const services = createNativeServices();

function ProductionApp() {
  return <AppRoot services={services} />;
}

registerRootComponent(ProductionApp);
