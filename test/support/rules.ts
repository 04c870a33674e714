import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/environment';
import { getStackPorts } from '../../dev/stackAddresses';

/** Each actor's name is also its uid. */
const ACTOR_ROLES = {
  owner: 'expert',
  otherExpert: 'expert',
  student: 'student',
  otherStudent: 'student',
  reviewer: 'reviewer',
  signedOut: null,
};

export const SIGNED_IN_ACTORS = ['owner', 'otherExpert', 'student', 'otherStudent', 'reviewer'];

export async function createRulesEnvironment(projectId) {
  // The SDK logs each denied write, and these tests expect many.
  setLogLevel('silent');
  const rules = await readFile('firestore.rules', 'utf8');
  return initializeTestEnvironment({
    projectId,
    firestore: { host: LOOPBACK_HOST, port: getStackPorts().firestore, rules },
  });
}

async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/**
 * Returns `getAllowedActors(runOperation, extraDocuments)`. It runs `runOperation(firestore, uid)` as each
 * actor against `documents` (fields by path) and lists the actors that the rules allowed; the rest were denied.
 */
export function setUpRulesTest(documents) {
  let environment;
  let clients;

  beforeAll(async () => {
    environment = await createRulesEnvironment(`demo-${randomUUID()}`);
    clients = Object.entries(ACTOR_ROLES).map(([actor, role]) => {
      const context = role
        ? environment.authenticatedContext(actor, { role })
        : environment.unauthenticatedContext();
      return { actor, firestore: context.firestore() };
    });
  });
  afterAll(() => environment.cleanup());

  async function resetDocuments(extraDocuments) {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const entries = Object.entries({ ...documents, ...extraDocuments });
      await Promise.all(entries.map(([path, fields]) => setDoc(doc(firestore, path), fields)));
    });
  }

  return async function getAllowedActors(runOperation, extraDocuments = {}) {
    const allowedActors = [];
    await resetDocuments(extraDocuments);
    for (const { actor, firestore } of clients) {
      if (!(await isAllowed(runOperation(firestore, actor)))) continue;
      allowedActors.push(actor);
      await resetDocuments(extraDocuments);
    }
    return allowedActors;
  };
}
