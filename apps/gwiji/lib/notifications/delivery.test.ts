import { deliverNotifications } from './delivery';

const RING = {
  id: 'ring',
  expertId: 'expert',
  type: 'incomingCall',
  refId: 'call',
  title: 'Incoming video call',
  body: 'Neema is calling.',
  pushedToken: null,
  expiresAt: new Date('2999-01-01'),
};

async function runDelivery(notifications, { isAppActive = true, permission = 'granted' } = {}) {
  const shownIds = [];
  const acknowledgedIds = [];
  await deliverNotifications(notifications, {
    isAppActive,
    serverNow: new Date('2027-01-04'),
    pushService: { getPermission: async () => permission, showMessage: async ({ id }) => shownIds.push(id) },
    acknowledgeNotification: async (id) => acknowledgedIds.push(id),
  });
  return { shownIds, acknowledgedIds };
}

describe('deliverNotifications', () => {
  it('shows only the newest notification of one call', async () => {
    expect(await runDelivery([RING, { ...RING, id: 'missed', type: 'missedCall' }])).toEqual({
      shownIds: ['missed'],
      acknowledgedIds: ['ring', 'missed'],
    });
  });

  it('acknowledges an expired notification without showing it', async () => {
    expect(await runDelivery([{ ...RING, expiresAt: new Date(0) }])).toEqual({
      shownIds: [],
      acknowledgedIds: ['ring'],
    });
  });

  it.each([
    { isAppActive: true, permission: 'blocked' },
    { isAppActive: false, permission: 'granted' },
  ])('acknowledges with %j', async (options) => {
    expect((await runDelivery([RING], options)).acknowledgedIds).toEqual(['ring']);
  });

  it('does not acknowledge in the background without the permission', async () => {
    expect(
      (await runDelivery([RING], { isAppActive: false, permission: 'blocked' })).acknowledgedIds,
    ).toEqual([]);
  });
});
