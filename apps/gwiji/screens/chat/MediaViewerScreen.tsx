import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ClipPlayer, ZoomablePhoto } from '../../components/chat/MediaViewers';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ThemedText } from '../../components/common/ThemedText';
import { BackBar } from '../../components/common/TitleBar';
import { GUTTER } from '../../constants/theme';
import { ThemeNameContext } from '../../hooks/common/useTheme';
import type { ScreenProps } from '../../navigation/routes';

/** Shows a photo or plays a clip, on a dark background in both themes. */
export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>) {
  const { t } = useTranslation();
  const { type, uri, caption } = route.params;

  return (
    <ThemeNameContext value="dark">
      <StatusBar style="light" />
      <ScreenFrame>
        <BackBar title={t(`chat.types.${type}`)} />
        {type === 'photo' ? <ZoomablePhoto uri={uri} /> : <ClipPlayer uri={uri} />}
        {caption ? (
          <ThemedText numberOfLines={4} style={styles.caption}>
            {caption}
          </ThemedText>
        ) : null}
      </ScreenFrame>
    </ThemeNameContext>
  );
}

const styles = StyleSheet.create({ caption: { margin: GUTTER } });
