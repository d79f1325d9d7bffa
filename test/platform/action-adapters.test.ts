import { Platform } from 'react-native';
import { MINUTE_MS } from '@/lib/time';
import { flushPromises } from '@/test/support/test-phone';

const LINK = 'dockbell://nearest-stations';
const testOnIos = Platform.OS === 'ios' ? test : () => {};
const testOnAndroid = Platform.OS === 'android' ? test : () => {};

function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event: Event) => listeners.forEach((listener) => listener(event)),
    addListener(listener: (event: Event) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** Loads the adapters in a new module registry, as a new process does. */
function loadAdapters() {
  jest.resetModules();
  const native = {
    latestUrl: null as string | null,
    launchShortcut: undefined as { id: string } | undefined,
    appGroup: new Map<string, string>(),
    urls: createEmitter<{ url: string }>(),
    appStates: createEmitter<string>(),
    shortcuts: createEmitter<{ id: string }>(),
    setItems: jest.fn(),
    speech: { speak: jest.fn(), stop: jest.fn() },
  };
  jest.doMock('expo-speech', () => native.speech);
  jest.doMock('expo-linking', () => ({
    getLinkingURL: () => native.latestUrl,
    clearInitialURL: () => (native.latestUrl = null),
    addEventListener: (_: string, listener: () => void) => native.urls.addListener(listener),
  }));
  jest.doMock('expo-quick-actions', () => ({
    initial: native.launchShortcut,
    addListener: native.shortcuts.addListener,
    setItems: native.setItems,
  }));
  // Jest cannot evaluate import() in a CommonJS module.
  jest.doMock('@/platform/quick-actions', () => ({
    loadQuickActions: async () => require('expo-quick-actions'),
  }));
  jest.doMock('@bacons/apple-targets', () => ({
    ExtensionStorage: class {
      get = (key: string) => native.appGroup.get(key) ?? null;
      set = (key: string, value: string) => native.appGroup.set(key, value);
      remove = (key: string) => native.appGroup.delete(key);
    },
  }));
  require('react-native').AppState.addEventListener = (_: string, listener: () => void) =>
    native.appStates.addListener(listener);

  const { incomingLinks } = require('@/platform/incoming-links');
  return {
    native,
    ...require('@/platform/speech'),
    ...require('@/platform/system-shortcuts'),
    async subscribeToLinks() {
      const links: string[] = [];
      const unsubscribe = incomingLinks.subscribe((link: string) => links.push(link));
      await flushPromises();
      return { links, unsubscribe };
    },
  };
}

const encodePendingLink = (ageMs = 0) =>
  JSON.stringify({ link: LINK, createdAt: Date.now() - ageMs });

describe('incoming links', () => {
  test('reports the launch URL to the first subscriber only', async () => {
    const { native, subscribeToLinks } = loadAdapters();
    native.latestUrl = LINK;

    expect((await subscribeToLinks()).links).toEqual([LINK]);
    expect((await subscribeToLinks()).links).toEqual([]);
  });

  test('does not repeat a reported URL as the launch URL', async () => {
    const { native, subscribeToLinks } = loadAdapters();
    const { links } = await subscribeToLinks();

    native.latestUrl = LINK;
    native.urls.emit({ url: LINK });

    expect(links).toEqual([LINK]);
    expect((await subscribeToLinks()).links).toEqual([]);
  });

  test('reports nothing after unsubscribing', async () => {
    const { native, subscribeToLinks } = loadAdapters();
    const { links, unsubscribe } = await subscribeToLinks();
    unsubscribe();
    await flushPromises();

    native.appGroup.set('pendingLink', encodePendingLink());
    native.urls.emit({ url: LINK });
    native.appStates.emit('active');
    native.shortcuts.emit({ id: LINK });

    expect(links).toEqual([]);
  });

  testOnIos('reports the link of an intent that ran before JavaScript', async () => {
    const { native, subscribeToLinks } = loadAdapters();
    native.appGroup.set('pendingLink', encodePendingLink());

    expect((await subscribeToLinks()).links).toEqual([LINK]);
  });

  testOnIos('reports the link of an intent once, on activation and wake-up', async () => {
    const { native, subscribeToLinks } = loadAdapters();
    const { links } = await subscribeToLinks();

    native.appGroup.set('pendingLink', encodePendingLink());
    native.appStates.emit('active');
    native.urls.emit({ url: 'dockbell://' });

    expect(links).toEqual([LINK, 'dockbell://']);
  });

  testOnIos('reports the link of an intent that ran while the app was active', async () => {
    const { native, subscribeToLinks } = loadAdapters();
    const { links } = await subscribeToLinks();

    native.appGroup.set('pendingLink', encodePendingLink());
    native.urls.emit({ url: 'dockbell://' });

    expect(links).toContain(LINK);
  });

  testOnIos('discards the link of an abandoned intent', async () => {
    const { native, subscribeToLinks } = loadAdapters();
    native.appGroup.set('pendingLink', encodePendingLink(2 * MINUTE_MS));

    expect((await subscribeToLinks()).links).toEqual([]);
    expect(native.appGroup.size).toBe(0);
  });

  testOnAndroid('reports a launch shortcut once, in a process that started headless', async () => {
    const { native, subscribeToLinks } = loadAdapters();
    native.launchShortcut = { id: LINK };

    expect((await subscribeToLinks()).links).toEqual([LINK]);
    expect((await subscribeToLinks()).links).toEqual([]);
  });

  testOnAndroid('reports a shortcut chosen while the app runs', async () => {
    const { native, subscribeToLinks } = loadAdapters();
    const { links } = await subscribeToLinks();

    native.shortcuts.emit({ id: LINK });

    expect(links).toEqual([LINK]);
  });
});

describe('system shortcuts', () => {
  test('sets launcher shortcuts, identified by their link, on Android only', async () => {
    const { native, systemShortcuts } = loadAdapters();

    await systemShortcuts.setLauncherShortcuts([
      { title: 'Near Work', icon: 'address', link: LINK },
    ]);

    const expectedItems = [{ id: LINK, title: 'Near Work', icon: 'shortcut_address' }];
    expect(native.setItems.mock.calls).toEqual(Platform.OS === 'android' ? [[expectedItems]] : []);
  });

  test('writes entities to the App Group as JSON text, on iOS only', () => {
    const { native, systemShortcuts } = loadAdapters();
    const entities = [{ id: '1', label: 'Work', stationsLink: 'a', watchLink: 'b' }];

    systemShortcuts.setAddressEntities(entities);

    const expectedText = Platform.OS === 'ios' ? JSON.stringify(entities) : undefined;
    expect(native.appGroup.get('addressEntities')).toBe(expectedText);
  });
});

describe('speech', () => {
  test.each(['onDone', 'onStopped'])('interrupts, speaks, and resolves at %s', async (callback) => {
    const { native, speech } = loadAdapters();
    native.speech.speak.mockImplementation((_, options) => options[callback]());

    await speech.speak('Bon dia', 'ca');

    expect(native.speech.stop).toHaveBeenCalledTimes(1);
    expect(native.speech.speak).toHaveBeenCalledWith(
      'Bon dia',
      expect.objectContaining({ language: 'ca' }),
    );
  });

  test('rejects when the engine fails', async () => {
    const { native, speech } = loadAdapters();
    native.speech.speak.mockImplementation((_, options) => options.onError(new Error('No engine')));

    await expect(speech.speak('Hello', 'en')).rejects.toThrow('No engine');
  });
});
