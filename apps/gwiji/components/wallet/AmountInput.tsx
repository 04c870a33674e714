import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONT_FAMILIES, GUTTER, MIN_TOUCH_SIZE } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';
import { ThemedText } from '../common/ThemedText';

const AMOUNT_PLACEHOLDER = '0';
const MAX_FONT_SCALE = 1.3;

/** The length of `999,999`. */
const MAX_LARGE_TEXT_LENGTH = 7;

/** A large centred input that is as wide as its text. */
export function AmountInput({ text, onChangeText }: { text: string; onChangeText(text: string): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const textStyle = [styles.text, text.length > MAX_LARGE_TEXT_LENGTH && styles.longText];

  return (
    <View style={styles.row}>
      <ThemedText variant="title" color="textSecondary" style={styles.currency}>
        {t('common.currency')}
      </ThemedText>
      <View style={styles.inputBox}>
        <ThemedText
          accessibilityElementsHidden
          importantForAccessibility="no"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[textStyle, styles.sizingText]}
        >
          {text || AMOUNT_PLACEHOLDER}
        </ThemedText>
        <TextInput
          aria-label={t('wallet.amounts.amount')}
          value={text}
          onChangeText={onChangeText}
          autoFocus
          inputMode="numeric"
          placeholder={AMOUNT_PLACEHOLDER}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accentText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[textStyle, styles.input, { color: colors.textPrimary }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, marginRight: -GUTTER },
  currency: { paddingTop: 10 },
  inputBox: { flexShrink: 1, minWidth: MIN_TOUCH_SIZE },
  text: { fontFamily: FONT_FAMILIES.heading, fontSize: 46 },
  longText: { fontSize: 30 },
  // The padding fits one more digit, so typing does not scroll the text before the box has grown.
  sizingText: { paddingRight: 32, lineHeight: 68, opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
