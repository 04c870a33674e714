import { formatTzs, type Group } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { useUpdateGroup } from '../../hooks/groups/useGroupActions';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { ErrorMessage } from '../common/ErrorMessage';
import { MenuRow } from '../common/MenuRow';
import { RowGroup } from '../common/SurfaceCard';
import { SwitchRow } from '../common/SwitchRow';
import { ThemedText } from '../common/ThemedText';
import { ConnectionNotice } from './ConnectionNotice';

const SETTINGS = ['isAnnouncementsOnly', 'isMuted'] as const;

interface GroupOptionsSheetProps extends SheetProps {
  group: Group;
  onEdit(): void;
  onArchive(): void;
}

export function GroupOptionsSheet({ group, onEdit, onArchive, onDismiss }: GroupOptionsSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updates = { isAnnouncementsOnly: useUpdateGroup(group.id), isMuted: useUpdateGroup(group.id) };

  return (
    <BottomSheet title={t('groups.options.title')} onDismiss={onDismiss}>
      <View>
        <ThemedText variant="bodyStrong">{group.name}</ThemedText>
        <ThemedText variant="detailStrong" color="accentText">
          {t('groups.options.summary', { subject: group.subject, price: formatTzs(group.monthlyPriceTzs) })}
        </ThemedText>
        <ThemedText variant="detail" color="textSecondary" numberOfLines={4}>
          {group.description}
        </ThemedText>
      </View>
      <ConnectionNotice />
      <RowGroup>
        {SETTINGS.map((setting) => (
          <SwitchRow
            key={setting}
            title={t(`groups.options.${setting}.title`)}
            detail={t(`groups.options.${setting}.detail`)}
            isOn={group[setting]}
            isDisabled={!isOnline}
            isSaving={updates[setting].isRunning}
            onChange={(isOn) => updates[setting].runAction({ [setting]: isOn })}
          />
        ))}
        {!group.isArchived && <MenuRow icon="pencil-outline" title={t('groups.edit')} onPress={onEdit} />}
        {!group.isArchived && (
          <MenuRow
            icon="archive-outline"
            color="danger"
            title={t('groups.archive.action')}
            onPress={onArchive}
          />
        )}
      </RowGroup>
      <ErrorMessage error={updates.isAnnouncementsOnly.error ?? updates.isMuted.error} />
    </BottomSheet>
  );
}
