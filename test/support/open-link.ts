import { act } from '@testing-library/react-native';
import { createPresetPhone, renderApp, settleApp } from './render-app';
import { storeAddresses } from './action-phone';
import type { TestPhone, TestPhoneOptions } from './test-phone';

export async function openLink(phone: TestPhone, link: string) {
  act(() => phone.actions.openLink(link));
  await settleApp();
}

/** Launches the app through `link`, on a phone with saved addresses. */
export async function renderFromLink(link: string, options?: TestPhoneOptions) {
  const phone = storeAddresses(createPresetPhone(options));
  phone.actions.openLink(link);
  const app = await renderApp({ phone });
  await settleApp();
  return app;
}
