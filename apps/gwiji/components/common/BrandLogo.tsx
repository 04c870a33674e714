import { Path, Svg } from 'react-native-svg';
import { LOGO } from '../../constants/logo';
import { useColors } from '../../hooks/common/useTheme';

export function BrandLogo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={LOGO.viewBox} aria-hidden>
      <Path d={LOGO.bubblePath} fill={colors.accentFill} />
      <Path
        d={LOGO.letterPath}
        fill="none"
        stroke={colors.onAccentFill}
        strokeWidth={LOGO.letterStrokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
