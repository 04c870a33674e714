import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

const BOTTOM_TAB_NAMES = ['Inbox', 'Groups', 'Earnings', 'Wallet', 'Settings'];

/** Replaces the default of Testing Library, which appends the element tree of every mounted screen. */
function appendVisibleText(error) {
  const texts = screen
    .queryAllByText(/\w/)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
  const message = `${error.message}\n\nVisible text: ${texts.join(' | ')}`;
  return Object.assign(error, { message, stack: error.stack.replace(error.message, () => message) });
}

const WAIT_OPTIONS = { onTimeout: appendVisibleText };

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, WAIT_OPTIONS));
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
  fireEvent.changeText(await screen.findByLabelText(label, {}, WAIT_OPTIONS), text);
}

/** gifted-chat renders its list only after a layout event, which Jest never fires. */
export async function layOutChat() {
  fireEvent(await screen.findByTestId('GC_WRAPPER', {}, WAIT_OPTIONS), 'layout', {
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
