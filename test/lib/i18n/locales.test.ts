import { TRANSLATIONS } from '@/lib/i18n/translator';

/** Maps each dotted key to its sorted placeholder names. */
function listPlaceholdersByKey(node, prefix = '') {
  if (typeof node === 'string') return { [prefix]: [...new Set(node.match(/{{\w+}}/g))].sort() };
  const children = Object.entries(node).map(([key, child]) =>
    listPlaceholdersByKey(child, `${prefix}.${key}`),
  );
  return Object.assign({}, ...children);
}

test.each(['es', 'ca', 'fr'])('%s has the keys and placeholders of en', (language) => {
  expect(listPlaceholdersByKey(TRANSLATIONS[language])).toEqual(
    listPlaceholdersByKey(TRANSLATIONS.en),
  );
});
