import type * as NativeServices from '@/services/create-native-services';
import type { Services } from '@/services/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { getDevApiUrl } from './api-url';
import { DevApp } from './dev-app';
import { FakeBilling } from './fake-billing';
import type * as BrowserPreview from './stand-ins/browser-preview';
import { getPreviewSetting } from './stand-ins/preview-settings';

const billing = new FakeBilling(createMMKV({ id: 'fake-billing' }));

function registerDevApp(platformServices: Omit<Services, 'billing'>, isMenuHidden = false): void {
  const services = { ...platformServices, billing };
  registerRootComponent(() => createElement(DevApp, { services, billing, isMenuHidden }));
}

/* eslint-disable @typescript-eslint/no-require-imports -- Each platform's modules throw when loaded
   on the other, and a phone must register its root component synchronously. */
if (Platform.OS === 'web') {
  const preview = require('./stand-ins/browser-preview') as typeof BrowserPreview;
  preview.installBrowserShims();
  preview.applyBillingSetting(billing);
  const isMenuHidden = getPreviewSetting('preview.devMenu') === 'hidden';
  void preview
    .createBrowserServices(getDevApiUrl())
    .then((services) => registerDevApp(services, isMenuHidden));
} else {
  const native = require('@/services/create-native-services') as typeof NativeServices;
  registerDevApp(native.createNativeServices(getDevApiUrl()));
}
