import type { ChatPath } from '@gwiji/domain';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { attachMedia } from '../../lib/chat/draftActions';
import { logFailure } from '../../lib/errors';
import type { PickedMedia } from '../../lib/media/attachments';
import { assertFreeSpace } from '../../lib/media/diskSpace';
import { pickClip, pickDocument, pickPhoto, recoverPickedMedia } from '../../lib/media/pickers';
import type { DevicePermission } from '../../lib/permissions';
import { useServices } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import type { PermissionPrompt } from '../common/usePermissionPrompt';

export type PickerName = 'cameraPhoto' | 'libraryPhoto' | 'cameraClip' | 'libraryClip' | 'file';

const PICKERS: Record<
  PickerName,
  { permissions: DevicePermission[]; launchPicker(): Promise<PickedMedia | null> }
> = {
  cameraPhoto: { permissions: ['camera', 'photos'], launchPicker: () => pickPhoto('camera') },
  libraryPhoto: { permissions: [], launchPicker: () => pickPhoto('library') },
  cameraClip: { permissions: ['camera', 'microphone', 'photos'], launchPicker: () => pickClip('camera') },
  libraryClip: { permissions: [], launchPicker: () => pickClip('library') },
  file: { permissions: [], launchPicker: () => pickDocument() },
};

/** Draft key of the chat and screen whose picker is open. */
const PICKER_ORIGIN_KEY = 'chat:pickerOrigin';

interface PickerOrigin {
  chatPath: ChatPath;
  routeName: string;
  routeParams?: object;
}

/** Picks media into the draft of `chatPath`. */
export function useMediaPicker(chatPath: ChatPath, { ensurePermission, isDenied }: PermissionPrompt) {
  const session = useSession();
  const { fileTransfer } = useServices();
  const { name: routeName, params: routeParams } = useRoute();
  const [isPicking, setIsPicking] = useState(false);

  async function pickMedia(pickerName: PickerName): Promise<void> {
    const { permissions, launchPicker } = PICKERS[pickerName];
    for (const permission of permissions) {
      if (!(await ensurePermission(permission))) return;
    }
    await assertFreeSpace(fileTransfer);
    await session.drafts.setValue(PICKER_ORIGIN_KEY, {
      chatPath,
      routeName,
      routeParams,
    } satisfies PickerOrigin);
    setIsPicking(true);
    try {
      const media = await launchPicker();
      if (media) await attachMedia(session, chatPath, media);
    } finally {
      await session.drafts.deleteValue(PICKER_ORIGIN_KEY).catch(logFailure('Deleting the picker origin'));
      setIsPicking(false);
    }
  }

  return {
    isPicking,
    pickMedia,
    isPickerDenied: (pickerName: PickerName) => PICKERS[pickerName].permissions.some(isDenied),
  };
}

/** Android may end the app behind the camera. At the next start this reopens the chat with what was picked. */
export function usePickerRecovery(): void {
  const session = useSession();
  const navigation = useNavigation();

  const recoverPick = useEffectEvent(async () => {
    const origin = await session.drafts.getValue<PickerOrigin>(PICKER_ORIGIN_KEY);
    if (!origin) return;
    await session.drafts.deleteValue(PICKER_ORIGIN_KEY);
    navigation.dispatch(CommonActions.navigate(origin.routeName, origin.routeParams));
    const media = await recoverPickedMedia();
    if (media) await attachMedia(session, origin.chatPath, media);
  });

  useEffect(() => void recoverPick().catch(logFailure('Recovering picked media')), []);
}
