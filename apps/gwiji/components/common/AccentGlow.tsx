import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useColors } from '../../hooks/common/useTheme';

/** Fills its parent with a gold gradient that fades out from one top corner. */
export function AccentGlow({ corner }: { corner: 'left' | 'right' }) {
  const { accentFill } = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={corner === 'left' ? 0 : 100}
            cy={0}
            r={100}
          >
            <Stop offset={0} stopColor={accentFill} stopOpacity={0.22} />
            <Stop offset={1} stopColor={accentFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
