import { screen } from '@testing-library/react-native';
import { createDevice } from './support/device';
import { pressButton } from './support/interactions';

describe('start-up', () => {
  it('recovers from a failure through the error boundary', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const device = await createDevice();
    jest
      .spyOn(device.services.localDatabase, 'executeStatement')
      .mockRejectedValueOnce(new Error('Database is locked'));
    await device.launchApp();

    await pressButton('Try again');

    expect(await screen.findByText('Send code')).toBeVisible();
  });
});
