import type { PlatformConfig } from '@gwiji/domain';
import { doc } from 'firebase/firestore';
import type { FirebaseConnection } from '../../services/firebaseConnection';
import type { Identified } from '../cache/listSource';
import { createDocumentSource } from './sources';

export function getPlatformConfigSource({ firestore }: FirebaseConnection) {
  return createDocumentSource<Identified & Partial<PlatformConfig>>(doc(firestore, 'config/platform'));
}
