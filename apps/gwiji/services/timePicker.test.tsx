import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeTimePicker } from './timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_TIME = new Date(2000, 0, 1, 14, 30);

const createProps = () => ({ minuteOfDay: 480, onChange: jest.fn(), onClose: jest.fn() });

beforeEach(() => jest.clearAllMocks());

describe('NativeTimePicker on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<NativeTimePicker {...createProps()} />);
  });

  it('does not reset its dialog when the parent renders', () => {
    screen.rerender(<NativeTimePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([[{ value: new Date(2000, 0, 1, 8, 0) }]]);
  });

  it('reports the picked time to the latest callbacks', () => {
    const props = createProps();
    screen.rerender(<NativeTimePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_TIME);

    expect(props.onChange.mock.calls).toEqual([[870]]);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes its dialog when it unmounts', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['time']]);
  });
});

describe('NativeTimePicker on iOS', () => {
  it('reports a turn of the wheel and stays open', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const props = createProps();
    render(<NativeTimePicker {...props} />);

    DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_TIME);

    expect(props.onChange.mock.calls).toEqual([[870]]);
    expect(props.onClose).not.toHaveBeenCalled();
  });
});
