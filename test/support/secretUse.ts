import { PARAMETER_NAMES } from '../../functions/src/services/settings';

/** The secret that the production implementation of each service reads. */
const SECRET_NAMES_BY_SERVICE = {
  paymentsGateway: 'PAYMENTS_SECRET',
  smsSender: 'SMS_SECRET',
  emailSender: 'SMTP_URL',
  pushSender: 'PUSH_SECRET',
};

/** Returns a set that collects the secrets that calls on `services` need from now on. */
export function recordSecretUse(services) {
  const secretNames = new Set();
  const { getSetting } = services;

  services.getSetting = (name) => {
    if (!PARAMETER_NAMES.includes(name)) secretNames.add(name);
    return getSetting(name);
  };
  for (const [serviceName, secretName] of Object.entries(SECRET_NAMES_BY_SERVICE)) {
    services[serviceName] = new Proxy(services[serviceName], {
      get(service, methodName) {
        secretNames.add(secretName);
        return service[methodName];
      },
    });
  }
  return secretNames;
}
