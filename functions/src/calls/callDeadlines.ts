import type { DeadlineTask } from '../deadlines/dueRecords';

export const CALL_DEADLINE_TASKS: DeadlineTask[] = [];
