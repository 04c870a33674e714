import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES } from '../../constants/theme';
import { useColors } from '../../hooks/common/useTheme';
import { formatAxisAmount, getAxisStepTzs } from '../../lib/earnings/chartAxis';
import { Touchable } from '../common/Touchable';

const AXIS_WIDTH = 36;
const PLOT_RIGHT_INSET = 4;
const PLOT_TOP = 8;
const PLOT_HEIGHT = 100;
const BASELINE_Y = PLOT_TOP + PLOT_HEIGHT;
const CHART_HEIGHT = BASELINE_Y + 24;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.64;

interface Bar {
  amountTzs: number;
  /** Null where a label would collide with its neighbour. */
  axisLabel: string | null;
  accessibilityLabel: string;
}

interface BarChartProps {
  bars: Bar[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function BarChart({ bars, selectedIndex, onSelect }: BarChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(AXIS_WIDTH);
  const stepTzs = getAxisStepTzs(Math.max(...bars.map(({ amountTzs }) => amountTzs)));
  const slotWidth = Math.max(0, width - AXIS_WIDTH - PLOT_RIGHT_INSET) / bars.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const getHeight = (amountTzs: number) => (amountTzs / (2 * stepTzs)) * PLOT_HEIGHT;
  const labelProps = { fill: colors.textSecondary, fontFamily: FONT_FAMILIES.regular, fontSize: 12 };

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg aria-hidden width="100%" height={CHART_HEIGHT}>
        {[0, stepTzs, 2 * stepTzs].map((amountTzs) => {
          const y = BASELINE_Y - getHeight(amountTzs);
          return (
            <Fragment key={amountTzs}>
              <Line x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.outline} />
              <SvgText {...labelProps} y={y + 4}>
                {formatAxisAmount(amountTzs, t)}
              </SvgText>
            </Fragment>
          );
        })}
        {slotWidth > 0 &&
          bars.map(({ amountTzs, axisLabel }, index) => {
            const centerX = AXIS_WIDTH + (index + 0.5) * slotWidth;
            const height = Math.max(MIN_BAR_HEIGHT, getHeight(amountTzs));
            return (
              <Fragment key={index}>
                <Rect
                  x={centerX - barWidth / 2}
                  y={BASELINE_Y - height}
                  width={barWidth}
                  height={height}
                  rx={barWidth / 5}
                  fill={index === selectedIndex ? colors.accentText : colors.accentFill}
                  fillOpacity={index === selectedIndex ? 1 : 0.55}
                />
                {axisLabel && (
                  <SvgText {...labelProps} x={centerX} y={CHART_HEIGHT - 5} textAnchor="middle">
                    {axisLabel}
                  </SvgText>
                )}
              </Fragment>
            );
          })}
      </Svg>
      <View role="radiogroup" style={styles.touchLayer}>
        {bars.map(({ accessibilityLabel }, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-label={accessibilityLabel}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.touchColumn}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchLayer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    right: PLOT_RIGHT_INSET,
    flexDirection: 'row',
  },
  touchColumn: { flex: 1 },
});
