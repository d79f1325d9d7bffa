import * as v from 'valibot';
import {
  createListParser,
  createValueParser,
  decodeRecord,
  encodeRecord,
} from '@/lib/storage/record-definition';
import { NAMES } from './storage-setup';

describe('decodeRecord', () => {
  it('returns what encodeRecord stored', () => {
    const text = encodeRecord(NAMES, ['a', 'b']);

    expect(decodeRecord(NAMES, text)).toEqual({ value: ['a', 'b'], isComplete: true });
  });

  it.each([
    ['an empty string', ''],
    ['truncated JSON', '{"version":1,"data":["a"'],
    ['null', 'null'],
    ['a value without an envelope', '["a"]'],
    ['a newer format version', '{"version":2,"data":["a"]}'],
    ['data of another type', '{"version":1,"data":{}}'],
  ])('returns null for %s', (_, text) => {
    expect(decodeRecord(NAMES, text)).toBeNull();
  });

  it('returns null when the parser throws', () => {
    const parseData = () => {
      throw new TypeError('data is not iterable');
    };

    expect(decodeRecord({ ...NAMES, parseData }, encodeRecord(NAMES, []))).toBeNull();
  });
});

describe('createListParser', () => {
  it('drops only the invalid entry and reports the list as incomplete', () => {
    expect(NAMES.parseData(['a', 7, 'b'])).toEqual({ value: ['a', 'b'], isComplete: false });
  });

  it('keeps equal entries without getKey', () => {
    expect(NAMES.parseData(['a', 'a'])).toEqual({ value: ['a', 'a'], isComplete: true });
  });

  it('keeps the first of the entries that share a key', () => {
    const parseData = createListParser(v.string(), (name) => name.toLowerCase());

    expect(parseData(['a', 'b', 'A'])).toEqual({ value: ['a', 'b'], isComplete: false });
  });
});

describe('createValueParser', () => {
  const parseData = createValueParser(v.object({ count: v.number() }));

  it('returns a valid value', () => {
    expect(parseData({ count: 1 })).toEqual({ value: { count: 1 }, isComplete: true });
  });

  it('rejects the whole value when one field is invalid', () => {
    expect(parseData({ count: '1' })).toBeNull();
  });
});
