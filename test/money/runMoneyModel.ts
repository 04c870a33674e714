// Each file in ./operations adds one feature to the model. It exports:
//   operations              { [name]: { weight, run(model) } }; `run` may reject with a business refusal
//   setUp(model)            optional; adds the feature's own state to `model`
//   checkInvariants(model)  optional; runs at the end, when every transfer is settled
// `model` is { services, expertId, studentIds, chooseInteger(min, max), chooseItem(items) }.
import { DomainError } from '@gwiji/domain';
import fc from 'fast-check';
import { GATEWAY_OUTCOMES } from '../fakes/paymentsGateway';
import { createVerifiedExpert } from '../support/experts';
import { createStudent } from '../support/students';
import { createTestServices } from '../support/testServices';
import { checkGatewayInvariants } from './gatewayInvariants';
import { checkLedgerInvariants } from './ledgerInvariants';
import { settleAllTransfers } from './settleAllTransfers';

const STUDENT_COUNT = 5;
const DEFECT_ERROR_CODES = ['notFound', 'invalidRequest', 'internal'];

const features = Object.values(import.meta.glob('./operations/*.ts', { eager: true }));
const weightedOperations = features
  .flatMap(({ operations }) => Object.entries(operations))
  .flatMap(([name, { weight, run }]) => Array(weight).fill({ name, run }));

async function createModel(seed) {
  const [generate] = fc.sample(fc.gen(), { seed, numRuns: 1, unbiased: true });
  const chooseInteger = (min, max) => generate(fc.integer, { min, max });
  const services = createTestServices();
  const model = {
    services,
    expertId: await createVerifiedExpert(services),
    studentIds: await Promise.all(Array.from({ length: STUDENT_COUNT }, () => createStudent(services))),
    chooseInteger,
    /** Returns undefined when `items` is empty. */
    chooseItem: (items) => items[chooseInteger(0, Math.max(0, items.length - 1))],
  };
  for (const { setUp } of features) await setUp?.(model);
  return model;
}

/** Gives a random outcome to none, one or two of the next transfers. */
function queueGatewayOutcomes({ services, expertId, chooseInteger, chooseItem }) {
  services.paymentsGateway.clearOutcomes(expertId);
  for (let count = chooseInteger(0, 2); count > 0; count--) {
    services.paymentsGateway.queueOutcome(expertId, chooseItem(GATEWAY_OUTCOMES));
  }
}

/** Runs `operationCount` operations that `seed` selects and checks every invariant. */
export async function runMoneyModel({ seed, operationCount }) {
  const model = await createModel(seed);

  for (let index = 0; index < operationCount; index++) {
    const { name, run } = model.chooseItem(weightedOperations);
    queueGatewayOutcomes(model);
    try {
      await run(model);
    } catch (error) {
      const isRefusal = error instanceof DomainError && !DEFECT_ERROR_CODES.includes(error.errorCode);
      if (!isRefusal)
        throw new Error(`Operation ${index} (${name}) of seed ${seed} failed.`, { cause: error });
    }
  }
  await checkLedgerInvariants(model);

  await settleAllTransfers(model);
  await checkLedgerInvariants(model);
  await checkGatewayInvariants(model);
  for (const { checkInvariants } of features) await checkInvariants?.(model);
}
