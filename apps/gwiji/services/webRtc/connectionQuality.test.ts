import { getConnectionQuality } from './connectionQuality';

const HD_VIDEO = { type: 'inbound-rtp', frameWidth: 720, frameHeight: 1_280, framesPerSecond: 24 };

it.each([
  ['hd', 'portrait 720p', [HD_VIDEO]],
  ['good', 'a lower resolution', [{ ...HD_VIDEO, frameWidth: 540, frameHeight: 960 }]],
  ['good', 'stopped video', [{ ...HD_VIDEO, framesPerSecond: undefined }]],
  ['weak', '10% packet loss', [HD_VIDEO, { type: 'remote-inbound-rtp', fractionLost: 0.1 }]],
  ['weak', 'a round trip of one second', [{ type: 'remote-inbound-rtp', roundTripTime: 1 }]],
])('getConnectionQuality returns %s for %s', (expectedQuality, _name, entries) => {
  expect(getConnectionQuality(new Map(entries.entries()))).toBe(expectedQuality);
});
