import type { LiveCall } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GAP, MIN_TOUCH_SIZE, RADIUS, type ColorName } from '../../constants/theme';
import type { CallMediaState } from '../../hooks/calls/useCallMedia';
import { createThemedStyles } from '../../hooks/common/useTheme';
import type { MediaStatus } from '../../services/callMedia';
import type { IconName } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { TintedPill } from '../common/TintedPill';
import { Touchable } from '../common/Touchable';
import { CallTimer } from './CallTimer';

const BADGE_APPEARANCE = {
  connecting: { icon: 'signal-cellular-outline', color: 'textSecondary' },
  reconnecting: { icon: 'signal-off', color: 'danger' },
  hd: { icon: 'signal-cellular-3', color: 'success' },
  good: { icon: 'signal-cellular-2', color: 'success' },
  weak: { icon: 'signal-cellular-1', color: 'accentText' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function getBadgeName({ connectionState, quality }: MediaStatus): keyof typeof BADGE_APPEARANCE {
  if (connectionState === 'connected') return quality;
  return connectionState === 'reconnecting' ? 'reconnecting' : 'connecting';
}

/** The student's name, the countdown, the connection quality and the switch for audio-only mode. */
export function CallHeader({ call, media }: { call: LiveCall; media: CallMediaState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAudioOnly } = media.controls;
  const badgeName = getBadgeName(media.status);

  return (
    <View style={styles.header}>
      <ThemedText role="heading" variant="title" numberOfLines={1}>
        {call.studentName}
      </ThemedText>
      <CallTimer call={call} />
      <View style={styles.pills}>
        <View style={styles.pillBackground}>
          <TintedPill {...BADGE_APPEARANCE[badgeName]} label={t(`calls.live.badges.${badgeName}`)} />
        </View>
        <Touchable onPress={() => media.changeControls({ isAudioOnly: !isAudioOnly })} style={styles.switch}>
          <View style={styles.pillBackground}>
            <TintedPill
              icon={isAudioOnly ? 'video-outline' : 'leaf'}
              color="textPrimary"
              label={t(isAudioOnly ? 'calls.live.resumeVideo' : 'calls.live.audioOnly')}
            />
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 8 },
  // An opaque background keeps a pill readable over any video.
  pillBackground: {
    maxWidth: '100%',
    marginTop: GAP,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  switch: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
}));
