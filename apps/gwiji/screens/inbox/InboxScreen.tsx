import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconAction } from '../../components/common/IconAction';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { contentStyles } from '../../components/common/ScrollContent';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { TitleBar } from '../../components/common/TitleBar';
import { BookingStatusButton } from '../../components/inbox/BookingStatusButton';
import { ConversationList } from '../../components/inbox/ConversationList';
import { NextCallBanner } from '../../components/inbox/NextCallBanner';
import { ThreadList } from '../../components/inbox/ThreadList';
import { VerificationBanner } from '../../components/verification/VerificationBanner';
import { useUpcomingCalls } from '../../hooks/calls/useCalls';
import { useInboxCounts, useWaitingThreads } from '../../hooks/inbox/useThreadLists';

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<'paid' | 'conversations'>('paid');
  const waitingThreads = useWaitingThreads();
  const nextCall = useUpcomingCalls().items?.[0];
  const { waitingCount, hasMoreWaiting, unreadConversationCount } = useInboxCounts();

  return (
    <ScreenFrame>
      <TitleBar title={t('inbox.title')}>
        <BookingStatusButton />
        <IconAction
          icon="history"
          label={t('inbox.history.title')}
          onPress={() => navigation.navigate('ThreadHistory')}
        />
      </TitleBar>
      <View style={contentStyles.fixed}>
        <VerificationBanner />
        {nextCall && <NextCallBanner call={nextCall} />}
        <SegmentedTabs
          tabs={[
            {
              value: 'paid',
              label: t('inbox.paid.title'),
              badge: { count: waitingCount, isLowerBound: hasMoreWaiting },
            },
            {
              value: 'conversations',
              label: t('inbox.conversations.title'),
              badge: { count: unreadConversationCount },
            },
          ]}
          selectedValue={tab}
          onSelect={setTab}
        />
      </View>
      {tab === 'paid' ? (
        <ThreadList
          threads={waitingThreads}
          emptyState={{
            icon: 'message-question-outline',
            title: t('inbox.paid.emptyTitle'),
            body: t('inbox.paid.emptyBody'),
          }}
        />
      ) : (
        <ConversationList />
      )}
    </ScreenFrame>
  );
}
