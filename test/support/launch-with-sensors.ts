import type { PhoneState } from '@/dev/stand-ins/phone-state';
import { createTestPhone, flushPromises, launchApp, type TestPhoneOptions } from './test-phone';

/** Launches the app without components, with the sensors acquired as by a visible screen. */
export async function launchWithSensors(options: TestPhoneOptions = {}) {
  const phone = createTestPhone(options);
  const stores = await launchApp(phone);
  const releaseSensors = stores.position.acquireSensors();
  await flushPromises();

  async function setPhoneState(changes: Partial<PhoneState>) {
    phone.state.setState(changes);
    await flushPromises();
  }

  return { ...stores, phone, releaseSensors, setPhoneState };
}
