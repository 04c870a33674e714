import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

export const readDocument = (path) => (firestore) => getDoc(doc(firestore, path));
export const setDocument = (path, fields) => (firestore) => setDoc(doc(firestore, path), fields);
export const updateDocument = (path, fields) => (firestore) => updateDoc(doc(firestore, path), fields);
export const deleteDocument = (path) => (firestore) => deleteDoc(doc(firestore, path));
export const listCollection = (path) => (firestore) => getDocs(collection(firestore, path));
export const listOwnerDocuments = (path) => (firestore) =>
  getDocs(query(collection(firestore, path), where('expertId', '==', 'owner')));
