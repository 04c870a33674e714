import { View } from 'react-native';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { ListRow } from './ListRow';
import { ThemedIcon } from './ThemedIcon';
import { Touchable } from './Touchable';

export function RadioIndicator({ isSelected }: { isSelected: boolean }) {
  return (
    <ThemedIcon
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      color={isSelected ? 'accentText' : 'textSecondary'}
    />
  );
}

interface OptionSheetProps<Value> extends SheetProps {
  title: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect(value: NoInfer<Value>): void;
}

/** Offers a single choice and closes when one is made. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onDismiss,
}: OptionSheetProps<Value>) {
  function selectOption(value: Value): void {
    onDismiss();
    onSelect(value);
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup">
        {options.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => selectOption(value)}
          >
            <ListRow
              title={label}
              titleVariant="body"
              trailing={<RadioIndicator isSelected={value === selectedValue} />}
            />
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}
