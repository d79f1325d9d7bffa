import { act } from '@testing-library/react-native';
import { addRecentAddresses, renderSearch, typeQuery } from '@/test/support/search-queries';

const mockCommitCounts = { map: 0, recentRow: 0 };

/** Wraps `Component` in a Profiler that counts the commits of its whole subtree. */
function mockCountCommits(Component: unknown, counter: keyof typeof mockCommitCounts) {
  const { createElement, Profiler } = jest.requireActual('react');
  const onRender = () => (mockCommitCounts[counter] += 1);
  return (props: object) =>
    createElement(Profiler, { id: counter, onRender }, createElement(Component, props));
}

jest.mock('@/components/map/map-screen', () => ({
  MapScreen: mockCountCommits(jest.requireActual('@/components/map/map-screen').MapScreen, 'map'),
}));

jest.mock('@/components/search/recent-row', () => {
  const actual = jest.requireActual('@/components/search/recent-row');
  return { ...actual, RecentRow: mockCountCommits(actual.RecentRow, 'recentRow') };
});

test.each(['map', 'recentRow'] as const)('typing does not re-render the %s', async (counter) => {
  mockCommitCounts[counter] = 0;
  const { stores, typeAndPause } = await renderSearch();
  await addRecentAddresses(stores, ['Bruc, 1']);
  await act(async () => jest.advanceTimersByTime(1000));
  const initialCount = mockCommitCounts[counter];

  for (const text of ['v', 'va', 'val', 'vale']) await typeQuery(text);
  await typeAndPause('valencia 20');

  expect(initialCount).toBeGreaterThan(0);
  expect(mockCommitCounts[counter]).toBe(initialCount);
});
