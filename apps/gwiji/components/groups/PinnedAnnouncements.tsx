import type { Group, PinnedAnnouncement } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createTint, GAP, GUTTER, RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { PinnedAnnouncementsSheet } from './PinnedAnnouncementsSheet';

/** Shows the start of `newestPin` and opens all pins of `group`. */
export function PinnedAnnouncements({ group, newestPin }: { group: Group; newestPin: PinnedAnnouncement }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('groups.pins.title', { count: group.pinnedAnnouncements.length });

  return (
    <>
      <Touchable
        aria-label={`${title}: ${newestPin.body}`}
        onPress={() => setIsOpen(true)}
        style={styles.banner}
      >
        <ThemedIcon name="pin" color="accentText" size={20} />
        <View style={styles.text}>
          <ThemedText variant="captionStrong" color="accentText">
            {title}
          </ThemedText>
          <ThemedText variant="detail" numberOfLines={2}>
            {newestPin.body}
          </ThemedText>
        </View>
      </Touchable>
      {isOpen && <PinnedAnnouncementsSheet group={group} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    marginTop: -4,
    marginHorizontal: GUTTER,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    ...createTint(colors.accentText),
  },
  text: { flex: 1 },
}));
