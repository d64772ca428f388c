import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createAppContext } from '@/createAppContext';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const context = createAppContext(createDeviceServices());

registerRootComponent(() => <AppRoot context={context} />);
