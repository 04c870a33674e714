import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, FONT_FAMILIES, RADIUS } from '../../constants/theme';
import { createThemedStyles, useColors } from '../../hooks/common/useTheme';
import { ErrorMessage, type DisplayedError } from './ErrorMessage';
import { ThemedText } from './ThemedText';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  prefix?: string;
  suffix?: string;
  /** Shown under the input while there is no error. */
  hint?: ReactNode;
  error?: DisplayedError;
  ref?: Ref<TextInput>;
}

export function TextField({ label, prefix, suffix, hint, error, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <ThemedText variant="detail" color="textSecondary">
        {label}
      </ThemedText>
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        {prefix ? <ThemedText color="textSecondary">{prefix}</ThemedText> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {suffix ? (
          <ThemedText variant="detail" color="textSecondary">
            {suffix}
          </ThemedText>
        ) : null}
      </View>
      {error ? <ErrorMessage error={error} /> : hint}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textPrimary,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
  },
  multilineInput: {
    minHeight: 104,
    maxHeight: 200,
    paddingVertical: 12,
    textAlignVertical: 'top',
    fontFamily: FONT_FAMILIES.regular,
  },
}));
