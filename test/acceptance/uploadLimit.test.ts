import { BYTES_PER_MEGABYTE } from '@gwiji/domain';
import { screen } from '@testing-library/react-native';
import { callFunction } from '../../apps/gwiji/lib/api/callables';
import { enterText, pressButton } from './support/interactions';
import { attachToMessage, launchInThread } from './support/threads';

async function isUploadAccepted({ services }, threadId, sizeMegabytes) {
  const sizeBytes = sizeMegabytes * BYTES_PER_MEGABYTE;
  const request = { scope: 'threads', ownerId: threadId, contentType: 'video/mp4', sizeBytes };
  const [{ status }] = await Promise.allSettled([
    callFunction(services.firebase, 'createUploadUrl', request),
  ]);
  return status === 'fulfilled';
}

/** The files of the profile have already used part of the quota, so smaller sizes take what remains. */
async function exhaustUploadQuota(device, threadId) {
  for (const sizeMegabytes of [150, 10, 1]) {
    let isAccepted = true;
    while (isAccepted) isAccepted = await isUploadAccepted(device, threadId, sizeMegabytes);
  }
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
