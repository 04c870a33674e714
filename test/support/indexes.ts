import { LOOPBACK_HOST } from '../../dev/environment';
import { getStackPorts } from '../../dev/stackAddresses';
import { indexes as declaredIndexes } from '../../firestore.indexes.json';

/**
 * Fields that queries compare only for equality. The emulator lists a sorted or ranged field last, so an
 * index that ends in one of these belongs to an equality-only query, which needs no composite index.
 */
const EQUALITY_FIELD = /^(state|kind|type|operation|is[A-Z]\w+|\w+Id)$/;

/** The order of the equality fields, which precede the last field, does not matter to Firestore. */
function describeIndex(collectionGroup, fields) {
  const terms = fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup}: ${[...terms.slice(0, -1).sort(), terms.at(-1)].join(', ')}`;
}

/**
 * Lists the composite indexes that the queries run in `projectId` need and `firestore.indexes.json` lacks.
 * The emulator does not enforce indexes, but it reports the one that each query would use.
 */
export async function findMissingIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${getStackPorts().firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  const declaredDescriptions = declaredIndexes.map(({ collectionGroup, fields }) =>
    describeIndex(collectionGroup, fields),
  );

  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.split('/').at(-3),
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(({ fields }) => fields.length > 1 && !EQUALITY_FIELD.test(fields.at(-1).fieldPath))
    .map(({ collectionGroup, fields }) => describeIndex(collectionGroup, fields))
    .filter((description) => !declaredDescriptions.includes(description));
}
