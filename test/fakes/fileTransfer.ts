import { browserFileTransfer } from '../../dev/app/browserFileTransfer';

export function createFakeFileTransfer(_network) {
  return { ...browserFileTransfer };
}
