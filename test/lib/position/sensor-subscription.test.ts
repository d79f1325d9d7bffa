import { createSensorSubscription } from '@/lib/position/sensor-subscription';
import { flushPromises } from '@/test/support/test-phone';

function createSensor() {
  const unsubscribe = jest.fn();
  const subscribe = jest.fn<Promise<() => void>, [(reading: number) => void]>(
    async () => unsubscribe,
  );
  const onReading = jest.fn();
  const onError = jest.fn();
  const sensor = createSensorSubscription(subscribe, onReading, onError);
  return { sensor, subscribe, unsubscribe, onReading, onError };
}

it('removes a subscription that resolves after it was disabled', async () => {
  const { sensor, unsubscribe } = createSensor();
  sensor.setEnabled(true);
  sensor.setEnabled(false);
  await flushPromises();
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it('keeps one subscription when toggled while subscribing', async () => {
  const { sensor, subscribe, unsubscribe } = createSensor();
  for (const isEnabled of [true, false, true]) sensor.setEnabled(isEnabled);
  await flushPromises();
  expect(subscribe).toHaveBeenCalledTimes(1);
  expect(unsubscribe).not.toHaveBeenCalled();
});

it('drops a reading that arrives after it was disabled', () => {
  const { sensor, subscribe, onReading } = createSensor();
  sensor.setEnabled(true);
  sensor.setEnabled(false);
  subscribe.mock.calls[0]?.[0](90);
  expect(onReading).not.toHaveBeenCalled();
});

it('retries a failed subscription when enabled again', async () => {
  const { sensor, subscribe, onError } = createSensor();
  subscribe.mockRejectedValueOnce(new Error('Unauthorized'));
  sensor.setEnabled(true);
  await flushPromises();
  sensor.setEnabled(true);
  expect(onError).toHaveBeenCalledTimes(1);
  expect(subscribe).toHaveBeenCalledTimes(2);
});
