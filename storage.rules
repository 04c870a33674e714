rules_version = '2';

// Clients transfer files only through the signed URLs that the functions issue.
service firebase.storage {
  match /b/{bucket}/o/{objectPath=**} {
    allow read, write: if false;
  }
}
