import express, { type RequestHandler } from 'express';
import type { SecretName } from '../../../functions/src/services/settings';
import {
  isSignatureValid,
  SIGNATURE_HEADER,
  TIMESTAMP_HEADER,
} from '../../../functions/src/services/signedHttp';
import { getDevSetting } from '../../functions/devSettings';

/** Parses a JSON body and refuses it unless it is signed with the secret `secretName`. */
export function createSignedJsonParser(secretName: SecretName): RequestHandler {
  return express.json({
    verify({ headers }, _response, body) {
      const message = {
        timestamp: headers[TIMESTAMP_HEADER]?.toString(),
        signature: headers[SIGNATURE_HEADER]?.toString(),
        rawBody: body.toString(),
      };
      if (!isSignatureValid(message, getDevSetting(secretName), new Date())) {
        throw new Error(`The request is not signed with ${secretName}.`);
      }
    },
  });
}
