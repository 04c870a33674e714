import { buildWaveform, convertToWaveformDigit, VOICE_RECORDING_OPTIONS } from './voiceRecording';

describe('voice recording', () => {
  it('takes under 200 KB a minute', () => {
    expect((VOICE_RECORDING_OPTIONS.bitRate / 8) * 60).toBeLessThan(200_000);
  });

  it.each([
    [undefined, 0],
    [-160, 0],
    [-20, 5],
    [0, 9],
  ])('draws a level of %s dBFS as %i', (decibels, expectedDigit) => {
    expect(convertToWaveformDigit(decibels)).toBe(expectedDigit);
  });

  it.each([2, 56, 1_400])('resamples %i levels to 28 bars', (levelCount) => {
    const digits = Array.from({ length: levelCount }, (_, index) => (index < levelCount / 2 ? 1 : 8));

    expect(buildWaveform(digits)).toBe('1111111111111188888888888888');
  });
});
