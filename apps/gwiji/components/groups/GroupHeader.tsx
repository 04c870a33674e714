import { getGroupPath, type Group } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GAP } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { TypingLabel } from '../chat/TypingLabel';
import { IconAction } from '../common/IconAction';
import { ThemedText } from '../common/ThemedText';
import { BackBar } from '../common/TitleBar';
import { ArchiveGroupSheet } from './ArchiveGroupSheet';
import { GroupAvatar } from './GroupAvatar';
import { GroupOptionsSheet } from './GroupOptionsSheet';

export function GroupHeader({ group }: { group: Group }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'options' | 'archive' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const memberCountText = t('groups.memberCount', { count: group.activeMemberCount });

  function openEditor() {
    closeSheet();
    navigation.navigate('EditGroup', { groupId: group.id });
  }

  return (
    <View style={styles.header}>
      <BackBar>
        <GroupAvatar icon={group.icon} size={38} />
        <View style={styles.text}>
          <ThemedText role="heading" variant="subtitle" numberOfLines={1}>
            {group.name}
          </ThemedText>
          <TypingLabel
            chatPath={getGroupPath(group.id)}
            fallback={
              group.isArchived ? `${t('groups.archive.status')} · ${memberCountText}` : memberCountText
            }
          />
        </View>
        <IconAction
          icon="dots-vertical"
          label={t('groups.options.title')}
          onPress={() => setOpenSheet('options')}
        />
      </BackBar>
      {openSheet === 'options' && (
        <GroupOptionsSheet
          group={group}
          onEdit={openEditor}
          onArchive={() => setOpenSheet('archive')}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'archive' && <ArchiveGroupSheet group={group} onDismiss={closeSheet} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { marginBottom: GAP, borderBottomWidth: 1, borderColor: colors.outline },
  text: { flex: 1, marginLeft: 10 },
}));
