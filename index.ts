import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createAppContext } from '@/createAppContext';
import { createDeviceServices } from '@/services/device/createDeviceServices';

const context = createAppContext(createDeviceServices());

void preventAutoHideAsync();
registerRootComponent(() => createElement(AppRoot, { context }));
