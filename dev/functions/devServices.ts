import { createSmtpEmailSender } from '../../functions/src/services/emailSender';
import { createHttpPaymentsGateway } from '../../functions/src/services/paymentsGateway';
import { createHttpPushSender } from '../../functions/src/services/pushSender';
import { systemClock, type ServerServices } from '../../functions/src/services/serverServices';
import { createHttpSmsSender } from '../../functions/src/services/smsSender';
import { FUNCTIONS_REGION, PROJECT_ID } from '../environment';
import { createEmulatorAdminClients } from './adminClients';
import { getDevSetting } from './devSettings';
import { localMediaStore } from './localMediaStore';

/** The production payment, push, SMS and SMTP clients run here too; the simulator is their server. */
export function createDevServices(): ServerServices {
  return {
    ...createEmulatorAdminClients(PROJECT_ID),
    clock: systemClock,
    paymentsGateway: createHttpPaymentsGateway(getDevSetting),
    emailSender: createSmtpEmailSender(getDevSetting),
    smsSender: createHttpSmsSender(getDevSetting),
    pushSender: createHttpPushSender(getDevSetting),
    mediaStore: localMediaStore,
    getSetting: getDevSetting,
    getFunctionOptions: () => ({ region: FUNCTIONS_REGION }),
  };
}
