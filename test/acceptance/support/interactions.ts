import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

const BOTTOM_TAB_NAMES = ['Inbox', 'Groups', 'Earnings', 'Wallet', 'Settings'];

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name) => pressControl('button', name);

/** On iOS, React Navigation makes a bottom tab a button with a label such as `Wallet, tab, 4 of 5`. */
export function pressTab(name) {
  const isButton = Platform.OS === 'ios' && BOTTOM_TAB_NAMES.includes(name);
  return isButton ? pressButton(new RegExp(`^${name}, tab,`)) : pressControl('tab', name);
}

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** gifted-chat renders its list only after a layout event, which Jest never fires. */
export async function layOutChat() {
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 600 } },
  });
}

export async function openThread(studentName = 'Neema Kimaro') {
  await pressButton(studentName);
  await layOutChat();
}

export async function sendReply(text) {
  await enterText('Reply', text);
  await pressButton('Send');
}
