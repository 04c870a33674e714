export async function createStudent({ firestore }, displayName = 'Neema Kimaro') {
  const { id } = await firestore.collection('students').add({ displayName, photoUrl: null });
  return id;
}
