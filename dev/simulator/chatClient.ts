import { getMediaDirectory, type ChatPath, type MediaType, type MessageContent } from '@gwiji/domain';
import { addDoc, collection, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import type { SimulatorContext } from './context';
import { readFixture } from './fixtures';
import { uploadFile, type SimulatedClient } from './simulatedClient';

/** A student in a thread or a group. The functions here do what the student app does, under the same rules. */
export interface ChatStudent {
  chatPath: ChatPath;
  studentId: string;
}

const SAMPLE_MEDIA = {
  voice: {
    fixtureName: 'voice.m4a',
    contentType: 'audio/mp4',
    durationSec: 12,
    waveform: '2584367975324686357425863421',
  },
  photo: { fixtureName: 'tracing.jpg', contentType: 'image/jpeg', widthPx: 960, heightPx: 540 },
  clip: { fixtureName: 'clip.mp4', contentType: 'video/mp4', durationSec: 4 },
  file: { fixtureName: 'certificate.pdf', contentType: 'application/pdf', fileName: 'Heart blocks.pdf' },
};

async function getSenderFields({ services }: SimulatorContext, { chatPath, studentId }: ChatStudent) {
  const { scope, ownerId: groupId } = getMediaDirectory(chatPath);
  if (scope !== 'groups') return {};
  const membership = await services.firestore.doc(`memberships/${groupId}_${studentId}`).get();
  return { senderName: membership.get('studentName') ?? '' };
}

/** Uploads the fixture of `type` to the chat and returns the content of a message that refers to it. */
export async function uploadSampleMedia(
  client: SimulatedClient,
  chatPath: ChatPath,
  type: MediaType,
  body = '',
): Promise<MessageContent> {
  const { fixtureName, ...details } = SAMPLE_MEDIA[type];
  const file = await readFixture(fixtureName, details.contentType);
  const mediaUrl = await uploadFile(client, getMediaDirectory(chatPath), file);
  return { type, body, mediaUrl, sizeBytes: file.size, ...details };
}

export async function sendStudentMessage(
  context: SimulatorContext,
  student: ChatStudent,
  content: MessageContent,
): Promise<{ messageId: string }> {
  const { uid, firestore } = await context.getClient(student.studentId, 'student');
  const { id } = await addDoc(collection(firestore, student.chatPath, 'messages'), {
    ...content,
    ...(await getSenderFields(context, student)),
    senderId: uid,
    sentAt: serverTimestamp(),
    deliveredAt: null,
    readAt: null,
  });
  return { messageId: id };
}

export async function sendStudentMedia(
  context: SimulatorContext,
  student: ChatStudent,
  type: MediaType,
  caption = '',
): Promise<{ messageId: string }> {
  const client = await context.getClient(student.studentId, 'student');
  return sendStudentMessage(
    context,
    student,
    await uploadSampleMedia(client, student.chatPath, type, caption),
  );
}

export async function reportStudentTyping(context: SimulatorContext, student: ChatStudent): Promise<void> {
  const { uid, firestore } = await context.getClient(student.studentId, 'student');
  await setDoc(doc(firestore, student.chatPath, 'typing', uid), {
    ...(await getSenderFields(context, student)),
    typedAt: serverTimestamp(),
  });
}

export async function advanceStudentCursor(
  context: SimulatorContext,
  { chatPath, studentId }: ChatStudent,
  cursorField: 'readUpTo' | 'deliveredUpTo',
): Promise<void> {
  const { uid, firestore } = await context.getClient(studentId, 'student');
  await setDoc(
    doc(firestore, chatPath, 'readCursors', uid),
    { [cursorField]: serverTimestamp() },
    { merge: true },
  );
}
