import { BYTES_PER_MEGABYTE } from '@gwiji/domain';
import { screen } from '@testing-library/react-native';
import { callFunction } from '../../apps/gwiji/lib/api/callables';
import { enterText, pressButton } from './support/interactions';
import { attachToMessage, launchInThread } from './support/threads';

/** Requests 40 uploads of 125 MB. */
async function exhaustUploadQuota({ services }, threadId) {
  const clip = { contentType: 'video/mp4', sizeBytes: 125 * BYTES_PER_MEGABYTE };
  for (let index = 0; index < 40; index++)
    await callFunction(services.firebase, 'createUploadUrl', {
      scope: 'threads',
      ownerId: threadId,
      ...clip,
    });
}

it('keeps a photo over the daily upload limit in the chat, with the reason and Retry', async () => {
  const { device, threadId } = await launchInThread();
  await exhaustUploadQuota(device, threadId);

  await attachToMessage('Choose a photo');
  await enterText('Caption', 'See the table');
  await pressButton('Send');

  expect(
    await screen.findByText('Not sent: this file goes over today’s upload limit. Try again tomorrow.'),
  ).toBeVisible();
  expect(screen.getByText('See the table')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});
