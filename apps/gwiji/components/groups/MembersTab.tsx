import { areRenewalsStopped, type AcceptedMembership, type Group } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { GUTTER } from '../../constants/theme';
import { useExpert } from '../../hooks/app/useSession';
import { useMembers, type MemberState } from '../../hooks/groups/useMembers';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { getPagedListProps } from '../common/pagedListProps';
import { contentStyles } from '../common/ScrollContent';
import { RowGroupSegment } from '../common/SurfaceCard';
import { MemberRow } from './MemberRow';
import { MemberSearchField } from './MemberSearchField';
import { MemberSheet } from './MemberSheet';
import { RemoveMemberSheet } from './RemoveMemberSheet';

const MEMBER_STATES: MemberState[] = ['active', 'lapsed'];
const EMPTY_ICONS = {
  active: 'account-multiple-outline',
  lapsed: 'account-clock-outline',
  search: 'account-search-outline',
} as const;

export function MembersTab({ group }: { group: Group }) {
  const { t } = useTranslation();
  const expert = useExpert();
  const [searchText, setSearchText] = useState('');
  const [selectedState, setSelectedState] = useState<MemberState>('active');
  const [openMember, setOpenMember] = useState<AcceptedMembership | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<AcceptedMembership | null>(null);
  const members = useMembers(group.id, selectedState, searchText);
  const emptyReason = members.isSearch ? 'search' : selectedState;
  const emptyState = {
    icon: EMPTY_ICONS[emptyReason],
    title: t(`groups.members.empty.${emptyReason}.title`),
    body: t(`groups.members.empty.${emptyReason}.body`),
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View style={styles.filters}>
        <MemberSearchField text={searchText} onChange={setSearchText} />
        <ChipGroup>
          {MEMBER_STATES.map((state) => (
            <ChoiceChip
              key={state}
              role="radio"
              label={t(`groups.members.states.${state}`)}
              isSelected={state === selectedState}
              onPress={() => setSelectedState(state)}
            />
          ))}
        </ChipGroup>
      </View>
      <FlatList
        {...getPagedListProps(members, emptyState, 'rows')}
        data={members.items}
        renderItem={({ item, index }) => (
          <RowGroupSegment index={index} rowCount={members.items?.length ?? 0}>
            <MemberRow
              member={item}
              areRenewalsStopped={areRenewalsStopped(group, expert)}
              onOpen={setOpenMember}
              onRemove={setMemberToRemove}
            />
          </RowGroupSegment>
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyles.scrollable, styles.rows]}
      />
      {openMember && <MemberSheet member={openMember} onDismiss={() => setOpenMember(null)} />}
      {memberToRemove && (
        <RemoveMemberSheet member={memberToRemove} onDismiss={() => setMemberToRemove(null)} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  filters: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: 4 },
  rows: { gap: 0 },
});
