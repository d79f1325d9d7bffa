import type { Services } from '@/lib/services';
import type { TestPhone } from './test-phone';

/** Starts processes that can be killed just before a chosen storage, notification or task call. */
export function createCrashTrigger(phone: TestPhone) {
  let remainingCallCount = Infinity;

  function interceptCalls<Service extends object>(service: Service): Service {
    const entries = Object.entries(service).map(([name, method]) => [
      name,
      (...parameters: unknown[]) => {
        if (remainingCallCount === 0) phone.killProcess();
        remainingCallCount -= 1;
        return method(...parameters);
      },
    ]);
    return Object.fromEntries(entries);
  }

  return {
    /** `callIndex` counts from the next call. */
    crashAtCall(callIndex: number) {
      remainingCallCount = callIndex;
    },
    startProcess(): Services {
      remainingCallCount = Infinity;
      const services = phone.startProcess();
      return {
        ...services,
        storage: interceptCalls(services.storage),
        notifier: interceptCalls(services.notifier),
        locationTasks: interceptCalls(services.locationTasks),
      };
    },
  };
}
