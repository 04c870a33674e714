import type { DeadlineTask } from '../deadlines/dueRecords';

export const GROUP_DEADLINE_TASKS: DeadlineTask[] = [];
