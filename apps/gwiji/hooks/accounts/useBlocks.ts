import type { NamedStudent } from '../../lib/accounts/reportTarget';
import {
  blockStudent,
  getBlockedStudentsSource,
  getBlockSource,
  unblockStudent,
} from '../../lib/api/accounts';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLiveDocument, useLiveList } from '../common/useLiveList';

export type BlockChange = 'block' | 'unblock';

export function useBlockedStudents() {
  const { firebase, expertId } = useSession();
  return useLiveList(getBlockedStudentsSource(firebase, expertId));
}

/** False while unknown; blocking a blocked student again is harmless. */
export function useIsBlocked(studentId: string): boolean {
  const { firebase, expertId } = useSession();
  return Boolean(useLiveDocument(getBlockSource(firebase, expertId, studentId)).document);
}

export function useChangeBlock(student: NamedStudent) {
  const { firebase, expertId } = useSession();
  return useAsyncAction((change: BlockChange) =>
    change === 'block'
      ? blockStudent(firebase, expertId, student)
      : unblockStudent(firebase, expertId, student.studentId),
  );
}
