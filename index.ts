import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { createStoreBilling } from '@/services/billing/store-billing';
import { createNativeServices } from '@/services/create-native-services';
import { parseApiUrl } from '@/services/parse-api-url';

import { storeBillingModule } from './modules/store-billing';

const nativeServices = createNativeServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));
const billing = createStoreBilling(storeBillingModule, nativeServices.network);
const services = { ...nativeServices, billing };

registerRootComponent(() => createElement(App, { services }));
