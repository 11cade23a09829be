import { AppRoot } from '@/AppRoot';
import { createNativeServices } from '@/platform/native-services';
import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { BILLING_MODES, createFakeBilling } from './billing.fake';

const nativeServices = createNativeServices();
const billing = createFakeBilling(nativeServices.clock);
const services = { ...nativeServices, billing };

void registerDevMenuItems(
  BILLING_MODES.map((mode) => ({
    name: `Billing: ${mode}`,
    shouldCollapse: true,
    callback: () => {
      billing.mode = mode;
    },
  })),
);

registerRootComponent(() => <AppRoot services={services} />);
