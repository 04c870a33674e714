import { getGroupPath } from '@gwiji/domain';
import { z } from 'zod';
import { copyAsLongGroup } from '../../seed/longGroup';
import {
  advanceStudentCursor,
  reportStudentTyping,
  sendStudentMedia,
  sendStudentMessage,
  type ChatStudent,
} from '../chatClient';
import { defineAction } from '../defineAction';
import { memberFields } from './groupFields';

const SECTION = 'Student: group chat';

function getChatStudent({ groupId, studentId }: { groupId: string; studentId: string }): ChatStudent {
  return { chatPath: getGroupPath(groupId), studentId };
}

export const groupChatActions = {
  postGroupText: defineAction({
    form: { section: SECTION, title: 'Post in the group' },
    input: z.object({ ...memberFields, body: z.string().default('Is the review still on this Saturday?') }),
    run: (context, input) =>
      sendStudentMessage(context, getChatStudent(input), { type: 'text', body: input.body }),
  }),

  shareGroupMedia: defineAction({
    form: { section: SECTION, title: 'Share a file' },
    input: z.object({ ...memberFields, type: z.enum(['file', 'photo', 'voice', 'clip']).default('file') }),
    run: (context, input) => sendStudentMedia(context, getChatStudent(input), input.type),
  }),

  reportGroupTyping: defineAction({
    form: { section: SECTION, title: 'Type in the group' },
    input: z.object(memberFields),
    run: (context, input) => reportStudentTyping(context, getChatStudent(input)),
  }),

  readGroupMessages: defineAction({
    form: { section: SECTION, title: 'Read the group' },
    input: z.object(memberFields),
    run: (context, input) => advanceStudentCursor(context, getChatStudent(input), 'readUpTo'),
  }),

  copyAsLongGroup: defineAction({
    input: z.object({ groupId: z.string(), messageCount: z.int() }),
    run: (context, { groupId, messageCount }) => copyAsLongGroup(context, groupId, messageCount),
  }),
};
