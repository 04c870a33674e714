import { formatTzs } from '@gwiji/domain';
import { useWindowDimensions } from 'react-native';
import { ThemedText, type ThemedTextProps } from '../common/ThemedText';

/** The mean character width of an amount in the `amountLarge` variant. */
const CHARACTER_WIDTH = 20;
/** The screen's gutters plus the padding of a card. */
const HORIZONTAL_INSET = 70;

export function LargeAmount({ amountTzs, ...textProps }: ThemedTextProps & { amountTzs: number }) {
  const { width, fontScale } = useWindowDimensions();
  const text = formatTzs(amountTzs);
  const fitsAtFullSize = text.length * CHARACTER_WIDTH * fontScale <= width - HORIZONTAL_INSET;
  return (
    <ThemedText
      variant={fitsAtFullSize ? 'amountLarge' : 'headline'}
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    >
      {text}
    </ThemedText>
  );
}
