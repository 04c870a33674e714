import { TextInput } from 'react-native';

/** Takes a time typed as `HH:mm`. */
export function FakeTimePicker({ label, onChange }) {
  function changeTime(text) {
    const [hours, minutes] = text.split(':').map(Number);
    onChange(hours * 60 + minutes);
  }
  return <TextInput aria-label={label} onChangeText={changeTime} />;
}
