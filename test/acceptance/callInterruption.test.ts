import { screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { audioRecorder } from '../jest/mediaModules';
import { launchWithBooking, ringExpert } from './support/calls';
import { pressButton } from './support/interactions';

describe('a call that rings over a chat', () => {
  let booking;

  beforeEach(async () => {
    booking = await launchWithBooking();
    await pressButton(/^Neema Kimaro · /);
    await pressButton('Message');
    await pressButton('Record a voice note');
    await screen.findByLabelText('Recording');
  });

  it('stops the recording, which frees the microphone', async () => {
    const stopRecorder = jest.spyOn(audioRecorder, 'stop');

    await ringExpert(booking);

    await waitFor(() => expect(stopRecorder).toHaveBeenCalled());
  });

  it('stops the voice note that is playing', async () => {
    await pressButton('Stop and listen');
    // The button takes effect only once the URI of the recording is known.
    await waitFor(async () => {
      await pressButton('Play voice note');
      expect(createAudioPlayer).toHaveBeenCalled();
    });

    await ringExpert(booking);

    await waitFor(() => expect(createAudioPlayer.mock.results.at(-1).value.release).toHaveBeenCalled());
  });
});
