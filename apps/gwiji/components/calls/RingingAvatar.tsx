import type { Call } from '@gwiji/domain';
import { useWindowDimensions, View } from 'react-native';
import { createTint, RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { UserAvatar } from '../common/UserAvatar';

const SHORT_SCREEN_HEIGHT = 700;

/** The student's avatar inside two rings. */
export function RingingAvatar({ call }: { call: Call }) {
  const styles = useStyles();
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 72 : 120;
  const spacing = { padding: size / 5 };
  return (
    <View style={[styles.ring, styles.outerRing, spacing]}>
      <View style={[styles.ring, spacing]}>
        <UserAvatar name={call.studentName} photoUrl={call.studentPhotoUrl} size={size} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: { borderRadius: RADIUS.pill, borderWidth: 1, borderColor: createTint(colors.info).borderColor },
  outerRing: { borderColor: createTint(colors.info).backgroundColor },
}));
