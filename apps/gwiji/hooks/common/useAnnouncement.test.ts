import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

/** Renders the hook once with each of `texts` and returns what was announced. */
function listAnnouncements([initialText, ...laterTexts], options) {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  const { rerender } = renderHook((text) => useAnnouncement(text, options), { initialProps: initialText });
  for (const text of laterTexts) rerender(text);
  return announce.mock.calls.map(([text]) => text);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('useAnnouncement', () => {
  it('announces each new text once', () => {
    expect(listAnnouncements(['On its way', 'On its way', 'Money sent'])).toEqual([
      'On its way',
      'Money sent',
    ]);
  });

  it('announces a text again after it was absent', () => {
    expect(listAnnouncements(['Failed', null, 'Failed'])).toEqual(['Failed', 'Failed']);
  });

  it('announces only changes with skipsInitialText', () => {
    expect(listAnnouncements(['May', 'April', 'May'], { skipsInitialText: true })).toEqual(['April', 'May']);
  });

  it('leaves Android to its live regions', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(listAnnouncements(['Money sent'])).toEqual([]);
  });
});
