import { MAX_PHOTO_EDGE_PX } from '@gwiji/domain';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { logFailure } from '../../lib/errors';
import { pickDocument, pickPhoto, recoverPickedMedia, type PickerSource } from '../../lib/media/pickers';
import { uploadMedia, type LocalFile } from '../../lib/media/uploads';
import { useServices } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { usePermissionPrompt } from '../common/usePermissionPrompt';
import { useRequiredContext } from '../common/useRequiredContext';

/** Draft key of the name of the field whose photo picker is open. */
const PICKER_FIELD_KEY = 'profile:pickerField';

const MAX_EDGE_PX_BY_SCOPE = { profilePhotos: 512, credentials: MAX_PHOTO_EDGE_PX };

export type FileSource = PickerSource | 'pdf';

/** Sets the number of running uploads, which the editor waits for before it leaves a step. */
export const UploadCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

interface FileUploadOptions {
  scope: keyof typeof MAX_EDGE_PX_BY_SCOPE;
  fieldName: string;
  onUploaded(objectPath: string): void;
}

/** Picks a file for one profile field and uploads it. Unmounting cancels the upload. */
export function useFileUpload({ scope, fieldName, onUploaded }: FileUploadOptions) {
  const services = useServices();
  const { expertId, drafts } = useSession();
  const setUploadCount = useRequiredContext(UploadCountContext, 'UploadCountContext');
  const permissionPrompt = usePermissionPrompt();
  const [pickedFile, setPickedFile] = useState<LocalFile | null>(null);
  const [uploadedPath, setUploadedPath] = useState<string | null>(null);
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);
  const maxEdgePx = MAX_EDGE_PX_BY_SCOPE[scope];

  const upload = useAsyncAction(async (getFile: () => Promise<LocalFile | null>) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    const file = await getFile();
    if (!file) return;
    setPickedFile(file);
    try {
      setUploadedPath(
        await uploadMedia(services, { scope, ownerId: expertId }, file, { onProgress: setProgress, signal }),
      );
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });

  async function pickFile(source: FileSource): Promise<LocalFile | null> {
    if (source === 'pdf') return pickDocument('application/pdf');
    const { ensurePermission } = permissionPrompt;
    if (source === 'camera' && !((await ensurePermission('camera')) && (await ensurePermission('photos'))))
      return null;
    await drafts.setValue(PICKER_FIELD_KEY, fieldName);
    return pickPhoto(source, maxEdgePx).finally(() => drafts.deleteValue(PICKER_FIELD_KEY));
  }

  const resumeInterruptedPick = useEffectEvent(async () => {
    if ((await drafts.getValue(PICKER_FIELD_KEY)) !== fieldName) return;
    await drafts.deleteValue(PICKER_FIELD_KEY);
    await upload.runAction(() => recoverPickedMedia(maxEdgePx));
  });
  useEffect(() => {
    resumeInterruptedPick().catch(logFailure('Recovering a picked photo'));
    return () => abortControllerRef.current?.abort();
  }, []);

  // The field's index can change during an upload, so the result goes to the current `onUploaded`.
  const reportUpload = useEffectEvent(onUploaded);
  useEffect(() => {
    if (uploadedPath) reportUpload(uploadedPath);
  }, [uploadedPath]);

  useEffect(() => {
    if (!upload.isRunning) return;
    setUploadCount((count) => count + 1);
    return () => setUploadCount((count) => count - 1);
  }, [upload.isRunning, setUploadCount]);

  return {
    isUploading: upload.isRunning,
    progress,
    error: upload.error,
    canRetry: upload.error?.errorCode === 'uploadFailed' || upload.error?.errorCode === 'unreachable',
    permissionPrompt,
    uploadFromSource: (source: FileSource) => upload.runAction(() => pickFile(source)),
    retryUpload: () => upload.runAction(async () => pickedFile),
    cancelUpload: () => abortControllerRef.current?.abort(),
  };
}
