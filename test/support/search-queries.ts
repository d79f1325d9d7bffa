import { act, fireEvent, screen } from '@testing-library/react-native';
import type { AppStores } from '@/lib/create-app-stores';
import { ADDRESS_DEBOUNCE_MS } from '@/lib/search/search-session';
import { getPointFromCenter } from './build-station';
import { pressButton, renderApp, settleApp } from './render-app';

export const openSearch = () => pressButton('Search a station or address');

export async function typeQuery(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await settleApp();
}

/** Launches on Map and opens Search. */
export async function renderSearch(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openSearch();

  async function typeAndPause(text: string) {
    await typeQuery(text);
    await app.advanceClock(ADDRESS_DEBOUNCE_MS);
  }

  return { ...app, typeAndPause };
}

/** Adds each title to Recent as an address, oldest first. */
export async function addRecentAddresses({ searchHistory }: AppStores, titles: string[]) {
  act(() => {
    for (const title of titles) {
      searchHistory.addAddress({
        point: getPointFromCenter(600),
        address: { title, locality: null },
      });
    }
  });
  await settleApp();
}

function listRowLabels(name: RegExp): string[] {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

export const listStationRowLabels = () => listRowLabels(/free dock|Closed/);
export const listRecentRowLabels = () => listRowLabels(/, (Station|Address)[^,]* · /);
