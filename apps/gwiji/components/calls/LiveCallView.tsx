import type { LiveCall } from '@gwiji/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../../constants/theme';
import { useLiveCall } from '../../hooks/calls/useLiveCall';
import { useBackButton } from '../../hooks/common/useBackButton';
import { CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import { CallNoticeCard } from './CallNoticeCard';
import { EndCallSheet } from './EndCallSheet';
import { ExtensionCard } from './ExtensionCard';
import { LocalVideo } from './LocalVideo';
import { RemoteVideo } from './RemoteVideo';

/** `onLeave` gives the call up without the server, when that cannot be reached. */
export function LiveCallView({ call, onLeave }: { call: LiveCall; onLeave(): void }) {
  const { media, notice } = useLiveCall(call);
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  const { openExtension, studentName } = call;
  const openEndSheet = () => setIsEndSheetOpen(true);
  useBackButton(true, openEndSheet);

  return (
    <>
      <RemoteVideo call={call} media={media} />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
        <View style={styles.header}>
          <CallHeader call={call} media={media} />
          <LocalVideo media={media} />
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={styles.cards}>
          {notice && (
            <CallNoticeCard notice={notice} call={call} onEnd={openEndSheet} onRetry={media.retryJoin} />
          )}
          {openExtension && (
            <ExtensionCard key={openExtension.id} extension={openExtension} studentName={studentName} />
          )}
        </ScrollView>
        <CallControls media={media} onEnd={openEndSheet} />
      </SafeAreaView>
      {isEndSheetOpen && (
        <EndCallSheet
          call={call}
          isReconnecting={notice === 'expertReconnecting'}
          onLeave={onLeave}
          onDismiss={() => setIsEndSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP, padding: GUTTER, paddingBottom: 0 },
  cards: { flexGrow: 1, justifyContent: 'flex-end', gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP },
});
