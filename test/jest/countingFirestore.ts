// The real Firestore SDK, with a record of the reads that the app makes.
const firestore = jest.requireActual('firebase/firestore');

/** The path of each document that a listener has received from the server, once per listener, and `count` per count query. */
export const readPaths = [];

function onSnapshot(target, options, onNext, onError) {
  const knownPaths = new Set();
  function recordReads(snapshot) {
    const documents = snapshot.metadata.fromCache ? [] : (snapshot.docs ?? [snapshot]);
    const newPaths = documents.map(({ ref }) => ref.path).filter((path) => !knownPaths.has(path));
    for (const path of newPaths) knownPaths.add(path);
    readPaths.push(...newPaths);
    onNext(snapshot);
  }
  return firestore.onSnapshot(target, options, recordReads, onError);
}

function getCountFromServer(query) {
  readPaths.push('count');
  return firestore.getCountFromServer(query);
}

export const firestoreModule = { ...firestore, onSnapshot, getCountFromServer };
