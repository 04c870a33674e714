import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { IconAction } from '../../components/common/IconAction';
import { getPagedListProps } from '../../components/common/pagedListProps';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SectionHeading } from '../../components/common/SectionHeading';
import { TitleBar } from '../../components/common/TitleBar';
import { GroupCard } from '../../components/groups/GroupCard';
import { GroupTotals } from '../../components/groups/GroupTotals';
import { VerificationBanner } from '../../components/verification/VerificationBanner';
import { GAP, RADIUS } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/common/useTheme';
import { useAllGroups } from '../../hooks/groups/useGroups';

export function GroupsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const list = useAllGroups();
  const groups = list.items ?? [];
  const firstArchivedGroup = groups.find(({ isArchived }) => isArchived);
  const openEditor = () => navigation.navigate('NewGroup');

  return (
    <ScreenFrame>
      <TitleBar title={t('groups.title')}>
        <View style={styles.createButton}>
          <View style={styles.createButtonFill} />
          <IconAction icon="plus" color="onAccentFill" label={t('groups.new')} onPress={openEditor} />
        </View>
      </TitleBar>
      <FlatList
        {...getPagedListProps(list, {
          icon: 'account-group-outline',
          title: t('groups.emptyTitle'),
          body: t('groups.emptyBody'),
          action: { label: t('groups.emptyAction'), onPress: openEditor },
        })}
        data={groups}
        ListHeaderComponent={
          <View style={styles.stack}>
            <VerificationBanner />
            {groups.length > 0 && <GroupTotals groups={groups} />}
          </View>
        }
        renderItem={({ item }) => (
          <View style={styles.stack}>
            {item === firstArchivedGroup && <SectionHeading title={t('groups.archive.section')} />}
            <GroupCard group={item} />
          </View>
        )}
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  createButton: { marginRight: 8 },
  createButtonFill: {
    position: 'absolute',
    inset: 4,
    borderRadius: RADIUS.button,
    backgroundColor: colors.accentFill,
  },
  stack: { gap: GAP },
}));
