import { splitAtLinks } from './textSegments';

const getUrls = (text) => splitAtLinks(text).flatMap(({ url }) => url ?? []);

describe('splitAtLinks', () => {
  it.each([
    ['Soma https://example.org/a?b=1.', 'https://example.org/a?b=1'],
    ['(www.example.ac.tz)', 'https://www.example.ac.tz'],
    ['Write to amina@example.com', 'mailto:amina@example.com'],
    ['Angalia example.org', 'https://example.org'],
    ['http://192.0.2.1/notes', 'http://192.0.2.1/notes'],
  ])('finds the address in "%s"', (text, expectedUrl) => {
    expect(getUrls(text)).toEqual([expectedUrl]);
  });

  it.each(['file:///notes.txt', 'intent://scan', 'Take 2.5 mg'])('leaves "%s" as text', (text) => {
    expect(getUrls(text)).toEqual([]);
  });

  it('keeps every character', () => {
    const text = 'Line <b>1</b>\n\nEXAMPLE.org  😀';

    expect(
      splitAtLinks(text)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
});
