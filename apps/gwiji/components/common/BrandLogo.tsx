import { Path, Svg } from 'react-native-svg';
import { LOGO_GEOMETRY } from '../../constants/logo';
import { useColors } from '../../hooks/common/useTheme';

export function BrandLogo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox={LOGO_GEOMETRY.viewBox} aria-hidden>
      <Path d={LOGO_GEOMETRY.bubblePath} fill={colors.accentFill} />
      <Path
        d={LOGO_GEOMETRY.letterPath}
        fill="none"
        stroke={colors.onAccentFill}
        strokeWidth={LOGO_GEOMETRY.letterStrokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
