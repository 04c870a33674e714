import { CallHistoryScreen } from '../screens/calls/CallHistoryScreen';
import { CallSummaryScreen } from '../screens/calls/CallSummaryScreen';
import { UpcomingCallsScreen } from '../screens/calls/UpcomingCallsScreen';
import { Stack } from './routes';

/** A ringing or live call has no route; CallWatcher shows it above the stack. */
export type CallRoutes = {
  CallSummary: { callId: string };
  UpcomingCalls: undefined;
  CallHistory: undefined;
};

export const callScreens = (
  <>
    <Stack.Screen name="CallSummary" component={CallSummaryScreen} getId={({ params }) => params.callId} />
    <Stack.Screen name="UpcomingCalls" component={UpcomingCallsScreen} />
    <Stack.Screen name="CallHistory" component={CallHistoryScreen} />
  </>
);
