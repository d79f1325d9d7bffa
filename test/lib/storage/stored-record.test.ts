import { createStoredRecord } from '@/lib/storage/stored-record';
import { appendName, createStorageServices, encodeNames, NAMES } from './storage-setup';

function openNames(text?: string) {
  const services = createStorageServices(text);
  return { ...services, record: createStoredRecord(services.storage, NAMES) };
}

describe('loading', () => {
  it('reads the stored value', async () => {
    const { record } = openNames(encodeNames('a'));

    await record.load();

    expect(record.getState()).toEqual({ value: ['a'], isLoaded: true, failure: null });
  });

  it('uses the default for a missing key and writes nothing', async () => {
    const { record, items } = openNames();

    await record.flush();

    expect(record.getState()).toMatchObject({ value: [], isLoaded: true });
    expect(items.size).toBe(0);
  });

  it('shows a change made before loading at once', () => {
    const { record } = openNames(encodeNames('a'));

    void record.update(appendName('b'));

    expect(record.getState()).toMatchObject({ value: ['b'], isLoaded: false });
  });

  it('applies changes made before loading to the stored value, in order', async () => {
    const { record, items } = openNames(encodeNames('a'));

    void record.update(appendName('b'));
    await record.update(appendName('c'));

    expect(items.get('names')).toBe(encodeNames('a', 'b', 'c'));
  });

  it('applies a change to the stored value even if it left the default unchanged', async () => {
    const { record, items } = openNames(encodeNames('a', 'b'));

    await record.update((names) => (names.length > 0 ? names.slice(1) : names));

    expect(items.get('names')).toBe(encodeNames('b'));
  });
});

describe('writing', () => {
  it('stores a burst of changes with one write', async () => {
    const { record, storage } = openNames();
    const setItem = jest.spyOn(storage, 'setItem');

    await Promise.all(['a', 'b', 'c'].map((name) => record.update(appendName(name))));

    expect(setItem.mock.calls).toEqual([['names', encodeNames('a', 'b', 'c')]]);
  });

  it('stores a change made while a write is in flight', async () => {
    const { record, storage, items } = openNames();
    const { setItem } = storage;
    jest.spyOn(storage, 'setItem').mockImplementationOnce((key, text) => {
      void record.update(appendName('b'));
      return setItem(key, text);
    });

    await record.update(appendName('a'));
    await record.flush();

    expect(items.get('names')).toBe(encodeNames('a', 'b'));
  });

  it('does not notify listeners of a change that returns its argument', async () => {
    const { record } = openNames();
    await record.load();
    const listener = jest.fn();
    record.subscribe(listener);

    await record.update((names) => names);

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps the loaded value writable after a listener has thrown', async () => {
    const { record, items } = openNames(encodeNames('a'));
    const unsubscribe = record.subscribe(() => {
      throw new Error('listener failed');
    });
    await expect(record.flush()).rejects.toThrow('listener failed');
    unsubscribe();

    await record.update(appendName('b'));

    expect(items.get('names')).toBe(encodeNames('a', 'b'));
  });
});

describe('a failed read', () => {
  it('is reported instead of being treated as empty', async () => {
    const { record, setFault } = openNames(encodeNames('a'));
    setFault('read');

    expect(await record.load()).toBe(false);
    expect(record.getState()).toMatchObject({ isLoaded: false, failure: 'read' });
  });

  it('blocks writes', async () => {
    const { record, items, setFault } = openNames(encodeNames('a'));
    setFault('read');

    expect(await record.update(appendName('b'))).toBe(false);
    expect(items.get('names')).toBe(encodeNames('a'));
  });

  it('keeps pending changes and stores them after the next successful read', async () => {
    const { record, items, setFault, clock } = openNames(encodeNames('a'));
    setFault('read');
    await record.update(appendName('b'));

    setFault(null);
    await record.load();
    await clock.advance(0);

    expect(items.get('names')).toBe(encodeNames('a', 'b'));
  });
});

describe('a failed write', () => {
  it('is reported and keeps the change in memory', async () => {
    const { record, setFault } = openNames();
    setFault('write');

    expect(await record.update(appendName('a'))).toBe(false);
    expect(record.getState()).toMatchObject({ value: ['a'], failure: 'write' });
  });

  it('is repeated by flush', async () => {
    const { record, items, setFault } = openNames();
    setFault('write');
    await record.update(appendName('a'));

    setFault(null);

    expect(await record.flush()).toBe(true);
    expect(record.getState().failure).toBeNull();
    expect(items.get('names')).toBe(encodeNames('a'));
  });

  it('notifies listeners once, however often it is repeated', async () => {
    const { record, setFault } = openNames();
    setFault('write');
    await record.update(appendName('a'));
    const listener = jest.fn();
    record.subscribe(listener);

    await record.flush();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('an unreadable value', () => {
  const TRUNCATED_TEXT = '{"version":1,"data":["a"';

  it('stays in storage until there is something to write', async () => {
    const { record, items } = openNames(TRUNCATED_TEXT);

    await record.flush();

    expect([...items]).toEqual([['names', TRUNCATED_TEXT]]);
  });

  it.each([
    ['malformed JSON', TRUNCATED_TEXT],
    ['a newer format version', '{"version":2,"data":["a"]}'],
    ['a list with an invalid entry', '{"version":1,"data":["a",7]}'],
  ])('is backed up before the first write: %s', async (_, text) => {
    const { record, items } = openNames(text);

    await record.update(appendName('b'));

    expect(items.get('names.backup.1')).toBe(text);
  });

  it('does not replace an earlier backup', async () => {
    const { record, items } = openNames(TRUNCATED_TEXT);
    items.set('names.backup.1', 'earlier');

    await record.update(appendName('b'));

    expect(items.get('names.backup.1')).toBe('earlier');
    expect(items.get('names.backup.2')).toBe(TRUNCATED_TEXT);
  });

  it('is not backed up again by a later launch', async () => {
    const { record, items } = openNames(TRUNCATED_TEXT);
    items.set('names.backup.1', TRUNCATED_TEXT);

    await record.update(appendName('b'));

    expect([...items.keys()]).toEqual(['names', 'names.backup.1']);
  });

  it('is not overwritten when its backup fails', async () => {
    const { record, storage, items } = openNames(TRUNCATED_TEXT);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    expect(await record.update(appendName('b'))).toBe(false);
    expect(items.get('names')).toBe(TRUNCATED_TEXT);
  });
});
