import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStorage } from 'firebase-admin/storage';
import { onInit } from 'firebase-functions/core';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createSmtpEmailSender } from './emailSender';
import { createBucketMediaStore } from './mediaStore';
import { createHttpPaymentsGateway } from './paymentsGateway';
import { createHttpPushSender } from './pushSender';
import { systemClock, type ServerServices } from './serverServices';
import { assertParametersSet, getEnvironmentSetting, PARAMETER_NAMES } from './settings';
import { createHttpSmsSender } from './smsSender';

export function createProductionServices(): ServerServices {
  const app = initializeApp();
  const region = defineString('FUNCTIONS_REGION', { default: 'europe-west1' });

  // The Firebase CLI refuses to deploy while a declared parameter or a bound secret has no value.
  for (const name of PARAMETER_NAMES) defineString(name);
  onInit(assertParametersSet);

  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    paymentsGateway: createHttpPaymentsGateway(getEnvironmentSetting),
    emailSender: createSmtpEmailSender(getEnvironmentSetting),
    smsSender: createHttpSmsSender(getEnvironmentSetting),
    pushSender: createHttpPushSender(getEnvironmentSetting),
    mediaStore: createBucketMediaStore(getStorage(app)),
    getSetting: getEnvironmentSetting,
    getFunctionOptions: (secretNames = []) => ({
      region,
      secrets: secretNames.map((name) => defineSecret(name)),
    }),
  };
}
