import { build } from 'esbuild';
import { describe, expect, it } from 'vitest';
import { PROJECT_ID } from '../../dev/environment';
import { createEmulatorAdminClients } from '../../dev/functions/adminClients';
import { runAction } from '../../dev/simulator/client';
import { getStackPorts } from '../../dev/stackAddresses';
import { startHttpServer } from '../support/httpServer';
import { openPage } from './support/appPage';
import { FAKE_MICROPHONE_ARGUMENTS } from './support/chatSteps';

const { auth } = createEmulatorAdminClients(PROJECT_ID);
const { outputFiles } = await build({
  entryPoints: ['test/browser/support/callPeerPage.ts'],
  bundle: true,
  write: false,
  // The browser build of firebase/auth lacks one export that firebaseConnection.ts imports.
  conditions: ['react-native'],
});

async function createLiveCall() {
  const { expertId } = await runAction('createExpert', {});
  const { callId } = await runAction('bookCall', { expertId });
  await runAction('ringCall', { callId });
  await runAction('acceptCall', { expertId, callId });
  return runAction('getDocument', { path: `calls/${callId}` });
}

async function openPeer(call, role, peerId) {
  const { url } = await startHttpServer((_request, response) =>
    response.setHeader('content-type', 'text/html').end('<video autoplay muted></video>'),
  );
  const page = await openPage({}, [...FAKE_MICROPHONE_ARGUMENTS, '--allow-loopback-in-peer-connection']);
  await page.goto(url);
  await page.addScriptTag({ content: outputFiles[0].text });
  const token = await auth.createCustomToken(call[`${role}Id`], { role });
  await page.evaluate((options) => window.joinCall(options), { ports: getStackPorts(), token, call, peerId });
  return page;
}

const getPeerState = (page) => page.evaluate(() => window.getPeerState());
const pollPeerField = (page, field) =>
  expect.poll(async () => (await getPeerState(page))[field], { timeout: 60_000, interval: 250 });

async function expectHdFrames(page) {
  await pollPeerField(page, 'frameSize').toBe('1280x720');
  await pollPeerField(page, 'framesDecoded').toBeGreaterThan((await getPeerState(page)).framesDecoded + 5);
}

/** The expert has the greater peer id and so makes the offers. */
async function connectPeers() {
  const call = await createLiveCall();
  const [expert, student] = await Promise.all([
    openPeer(call, 'expert', 'b'),
    openPeer(call, 'student', 'a'),
  ]);
  await Promise.all([expectHdFrames(expert), expectHdFrames(student)]);
  return { call, expert, student };
}

describe('two pages that signal through Firestore', () => {
  it('exchange 720p frames', async () => {
    const { expert, student } = await connectPeers();

    await pollPeerField(expert, 'quality').toBe('hd');
    await pollPeerField(student, 'quality').toBe('hd');
  });

  it('continue after an ICE restart that the answerer requests', async () => {
    const { student } = await connectPeers();
    const { remoteIceUsername } = await getPeerState(student);

    await student.evaluate(() => window.negotiator.restartIce());

    await pollPeerField(student, 'remoteIceUsername').not.toBe(remoteIceUsername);
    await expectHdFrames(student);
  });

  it('reconnect when one app is reopened', async () => {
    const { call, expert, student } = await connectPeers();

    await student.close();

    await expectHdFrames(await openPeer(call, 'student', 'c'));
    await expectHdFrames(expert);
  });

  it('send no video to a peer in audio-only mode', async () => {
    const { expert, student } = await connectPeers();

    await expert.evaluate(() => window.negotiator.setVideoState({ isCameraOn: false, isAudioOnly: true }));

    await pollPeerField(student, 'isSendingVideo').toBe(false);
  });
});
