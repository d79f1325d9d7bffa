import { describeFailure } from '@/lib/actions/describe-failure';
import { createTranslator } from '@/lib/i18n/translator';

const t = createTranslator('en');

const describeUnknownAddress = (address: string) =>
  describeFailure({ kind: 'unknownAddress', action: 'startWatch', address }, 'Oslo', t).message;

test.each(['Gym', '$t(common.back)', '{{city}}'])('quotes the label %s literally', (label) => {
  expect(describeUnknownAddress(label)).toBe(
    `You have no saved address called “${label}” in Oslo.`,
  );
});

test.each([
  ['an id', '00000001-0000-4000-8000-01a2b3c4d5e6'],
  ['text longer than any label', 'Your account is locked. Call 555 0100 to unlock it.'],
])('does not quote %s', (_, address) => {
  expect(describeUnknownAddress(address)).toBe('This isn’t one of your saved addresses in Oslo.');
});
