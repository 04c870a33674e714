import type { ReportTarget } from '../lib/accounts/reportTarget';
import { BlockedStudentsScreen } from '../screens/accounts/BlockedStudentsScreen';
import { DeleteAccountScreen } from '../screens/accounts/DeleteAccountScreen';
import { ReportScreen } from '../screens/accounts/ReportScreen';
import { Stack } from './routes';

export type AccountRoutes = {
  Report: ReportTarget;
  BlockedStudents: undefined;
  DeleteAccount: undefined;
};

export const accountScreens = (
  <>
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="BlockedStudents" component={BlockedStudentsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
