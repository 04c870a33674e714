import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { THEME_COLORS } from '../../constants/theme';
import { ThemeNameContext } from '../../hooks/common/useTheme';
import { ModalLayerHost } from '../common/ModalLayer';

function CallBackdrop() {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={50} cy={68} r={85}>
            <Stop offset={0} stopColor={THEME_COLORS.light.info} stopOpacity={0.42} />
            <Stop offset={1} stopColor={THEME_COLORS.light.info} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={200} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Keeps the screen awake and dark in either theme. Its own layer host makes the call's sheets dark too. */
export function ActiveCallFrame({ children }: PropsWithChildren) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <ThemeNameContext value="dark">
      <StatusBar style="light" />
      <CallBackdrop />
      <ModalLayerHost>{children}</ModalLayerHost>
    </ThemeNameContext>
  );
}

const styles = StyleSheet.create({ backdrop: { backgroundColor: THEME_COLORS.dark.background } });
