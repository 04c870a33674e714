import { MediaViewerScreen } from '../screens/chat/MediaViewerScreen';
import { SavedReplyEditorScreen } from '../screens/chat/SavedReplyEditorScreen';
import { Stack } from './routes';

export type ChatRoutes = {
  MediaViewer: { type: 'photo' | 'clip'; uri: string; caption: string };
  SavedReplyEditor: { replyId?: string; initialBody: string };
};

export const chatScreens = (
  <>
    <Stack.Screen name="MediaViewer" component={MediaViewerScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="SavedReplyEditor" component={SavedReplyEditorScreen} />
  </>
);
