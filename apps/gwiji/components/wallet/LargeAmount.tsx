import { formatTzs } from '@gwiji/domain';
import { ThemedText, type ThemedTextProps } from '../common/ThemedText';

/** The length of `TSh 999,999`, which fits a 320 dp screen at 130% font scale. */
const MAX_LARGE_TEXT_LENGTH = 11;

export function LargeAmount({ amountTzs, ...textProps }: ThemedTextProps & { amountTzs: number }) {
  const text = formatTzs(amountTzs);
  return (
    <ThemedText
      variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'headline' : 'amountLarge'}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    >
      {text}
    </ThemedText>
  );
}
