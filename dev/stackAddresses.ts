import { FUNCTIONS_REGION, getPorts, LOOPBACK_HOST, PROJECT_ID, type Ports } from './environment';

const MAX_PORT_OFFSET = 50_000;

/** Returns the ports of the stack that `GWIJI_PORT_OFFSET` selects. */
export function getStackPorts(): Ports {
  const setting = process.env.GWIJI_PORT_OFFSET ?? '0';
  if (!/^\d+$/.test(setting) || Number(setting) > MAX_PORT_OFFSET) {
    throw new Error(`GWIJI_PORT_OFFSET is "${setting}"; expected an integer from 0 to ${MAX_PORT_OFFSET}.`);
  }
  return getPorts(Number(setting));
}

/** Returns the host at which a phone reaches this machine. */
export function getPublicHost(): string {
  return process.env.GWIJI_LAN_HOST ?? LOOPBACK_HOST;
}

export function getListenHost(): string {
  return process.env.GWIJI_LAN_HOST ? '0.0.0.0' : LOOPBACK_HOST;
}

export function getAppUrl(): string {
  return `http://localhost:${getStackPorts().app}`;
}

export function getSimulatorUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${getStackPorts().simulator}`;
}

export function getFunctionUrl(functionName: string): string {
  return `http://${LOOPBACK_HOST}:${getStackPorts().functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
