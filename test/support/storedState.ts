import { decodeDocument } from '@gwiji/domain';

/** Returns the fields of every document below `parent`, at any depth, by path. */
async function readAllDocuments(parent) {
  const documents = {};
  for (const collection of await parent.listCollections()) {
    const [references, { docs }] = await Promise.all([collection.listDocuments(), collection.get()]);
    for (const snapshot of docs) documents[snapshot.ref.path] = decodeDocument(snapshot.id, snapshot.data());
    Object.assign(documents, ...(await Promise.all(references.map(readAllDocuments))));
  }
  return documents;
}

/** Returns the whole content of Firestore, Auth and the media store. */
export async function readStoredState({ firestore, auth, mediaStore }) {
  const { users } = await auth.listUsers();
  return {
    documents: await readAllDocuments(firestore),
    users: users.map((user) => user.toJSON()),
    objectPaths: [...mediaStore.objectPaths],
  };
}
