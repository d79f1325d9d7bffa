import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { AppProviders } from '@/components/app/app-providers';
import { standInMapPrimitives } from '@/dev/map/stand-in-map-primitives';
import type { PhoneState } from '@/dev/stand-ins/phone-state';
import { createAppStores } from '@/lib/create-app-stores';
import {
  createTestPhone,
  flushPromises,
  type TestPhone,
  type TestPhoneOptions,
} from './test-phone';

/** Creates a test phone with the OS of the current Jest preset. */
export function createPresetPhone(options: TestPhoneOptions = {}) {
  return createTestPhone({ os: Platform.OS as PhoneState['os'], ...options });
}

/** Lets pending promises, zero-delay timers and the renders they cause complete. */
export async function settleApp() {
  await act(flushPromises);
  await act(async () => {
    jest.advanceTimersByTime(50);
    await flushPromises();
  });
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await settleApp();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function pressButton(name: string | RegExp) {
  return pressElement(getButton(name));
}

export function pressTab(name: string) {
  return pressElement(screen.getByRole('tab', { name }));
}

interface RenderAppOptions extends TestPhoneOptions {
  /** Reuses a phone and its storage, as a restart does. Unmount the previous render first. */
  phone?: TestPhone;
  initialUrl?: string;
  hasMap?: boolean;
}

/** Starts an app process and renders the real routes. */
export async function renderApp({
  phone: existingPhone,
  initialUrl = '/',
  hasMap = true,
  ...phoneOptions
}: RenderAppOptions = {}) {
  const phone = existingPhone ?? createPresetPhone(phoneOptions);
  const stores = createAppStores(phone.startProcess());
  const mapPrimitives = hasMap ? standInMapPrimitives : null;
  const view = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders stores={stores} mapPrimitives={mapPrimitives}>
        {children}
      </AppProviders>
    ),
  });
  await settleApp();

  async function advanceClock(durationMs: number) {
    await act(() => phone.clock.advance(durationMs));
    await settleApp();
  }

  async function setPhoneState(changes: Partial<PhoneState>) {
    act(() => phone.state.setState(changes));
    await settleApp();
  }

  return { phone, stores, view, advanceClock, setPhoneState };
}
