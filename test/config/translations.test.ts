import { describe, expect, it } from 'vitest';
import { en } from '../../apps/gwiji/locales/en';
import { sw } from '../../apps/gwiji/locales/sw';

function listTexts(resource, keyPrefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + key, text: value }]
      : listTexts(value, `${keyPrefix}${key}.`),
  );
}

function listTranslatedKeys(resource) {
  return listTexts(resource)
    .filter(({ text }) => text !== '')
    .map(({ key }) => key)
    .sort();
}

/** Returns the interpolated values and the markup tags of each text. */
function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    listTexts(resource).map(({ key, text }) => [key, new Set(text.match(/{{\w+}}|<\w+>/g))]),
  );
}

describe('Swahili', () => {
  it('has a text for every English key', () => {
    expect(listTranslatedKeys(sw)).toEqual(listTranslatedKeys(en));
  });

  it('uses the placeholders of the English text', () => {
    expect(getPlaceholdersByKey(sw)).toEqual(getPlaceholdersByKey(en));
  });
});
