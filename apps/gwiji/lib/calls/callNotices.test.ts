import { selectCallNotice } from './callNotices';

const toInstant = (seconds) => new Date(seconds * 1_000);

/** Times are seconds since the start of a ten-minute call. */
function selectNotice({ now, acknowledged = now, student = now, connectionState = 'connected' }) {
  const call = {
    serverStartAt: toInstant(0),
    payments: [{ minutes: 10 }],
    lastHeartbeatAt: { expert: toInstant(acknowledged), student: toInstant(student) },
    hasMediaConnected: connectionState !== 'connecting',
  };
  return selectCallNotice(call, {
    serverNow: toInstant(now),
    acknowledgedAt: toInstant(acknowledged),
    connectionState,
    isOnline: true,
  });
}

it.each([
  [null, { now: 479 }],
  ['endingSoon', { now: 480 }],
  [null, { now: 29, connectionState: 'connecting' }],
  ['noMedia', { now: 30, connectionState: 'connecting' }],
  ['expertReconnecting', { now: 500, acknowledged: 479 }],
  ['studentReconnecting', { now: 500, student: 479 }],
  ['mediaReconnecting', { now: 500, connectionState: 'reconnecting' }],
  ['captureFailed', { now: 5, connectionState: 'captureFailed' }],
])('selectCallNotice returns %s for %j', (expectedNotice, conditions) => {
  expect(selectNotice(conditions)).toBe(expectedNotice);
});
