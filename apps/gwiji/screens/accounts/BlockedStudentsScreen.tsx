import type { BlockedStudent } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BlockSheet } from '../../components/accounts/BlockSheet';
import { ListRow } from '../../components/common/ListRow';
import { getPagedListProps } from '../../components/common/pagedListProps';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { RowGroup } from '../../components/common/SurfaceCard';
import { ThemedIcon } from '../../components/common/ThemedIcon';
import { ThemedText } from '../../components/common/ThemedText';
import { BackBar } from '../../components/common/TitleBar';
import { Touchable } from '../../components/common/Touchable';
import { UserAvatar } from '../../components/common/UserAvatar';
import { useBlockedStudents } from '../../hooks/accounts/useBlocks';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';

export function BlockedStudentsScreen() {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const students = useBlockedStudents();
  const [selectedStudent, setSelectedStudent] = useState<BlockedStudent | null>(null);

  return (
    <ScreenFrame>
      <BackBar title={t('accounts.blocked.title')} />
      <FlatList
        {...getPagedListProps(students, {
          icon: 'account-cancel-outline',
          title: t('accounts.blocked.emptyTitle'),
          body: t('accounts.blocked.emptyBody'),
        })}
        ListHeaderComponent={
          students.items?.length ? (
            <ThemedText color="textSecondary">{t('accounts.blocked.body')}</ThemedText>
          ) : null
        }
        data={students.items}
        renderItem={({ item }) => (
          <Touchable
            accessibilityHint={t('accounts.unblock.action')}
            onPress={() => setSelectedStudent(item)}
          >
            <RowGroup>
              <ListRow
                title={item.studentName}
                detail={t('accounts.blocked.since', { day: formatDay(item.createdAt) })}
                leading={<UserAvatar name={item.studentName} photoUrl={null} />}
                trailing={<ThemedIcon name="chevron-right" size={20} />}
              />
            </RowGroup>
          </Touchable>
        )}
      />
      {selectedStudent && (
        <BlockSheet student={selectedStudent} change="unblock" onDismiss={() => setSelectedStudent(null)} />
      )}
    </ScreenFrame>
  );
}
