import type { LiveCall } from '@gwiji/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createCallSignalling } from '../../lib/api/callSignalling';
import {
  DEFAULT_MEDIA_CONTROLS,
  type MediaConnection,
  type MediaControls,
  type MediaStatus,
} from '../../services/callMedia';
import { useServices } from '../app/useRuntime';

const INITIAL_STATUS: MediaStatus = {
  connectionState: 'connecting',
  quality: 'good',
  localStreamUrl: null,
  remoteStreamUrl: null,
  isRemoteCameraOn: true,
};

export interface CallMediaState {
  status: MediaStatus;
  controls: MediaControls;
  changeControls(change: Partial<MediaControls>): void;
  /** Joins again after a capture failure. */
  retryJoin(): void;
}

/** Holds the camera, the microphone and the connection of `call` while the caller is mounted. */
export function useCallMedia(call: LiveCall): CallMediaState {
  const { t } = useTranslation();
  const { callMedia, firebase } = useServices();
  const connectionRef = useRef<MediaConnection>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const [controls, setControls] = useState(DEFAULT_MEDIA_CONTROLS);
  const [attemptCount, setAttemptCount] = useState(1);

  const joinCall = useEffectEvent(() =>
    callMedia.joinCall({
      signalling: createCallSignalling(firebase, call.expertId, call),
      notification: { title: t('calls.title'), body: t('calls.live.returnToCall') },
      onStatusChange: (change) => setStatus((current) => ({ ...current, ...change })),
    }),
  );
  useEffect(() => {
    const connection = joinCall();
    connectionRef.current = connection;
    return () => connection.leaveCall();
  }, [attemptCount]);
  useEffect(() => connectionRef.current?.setControls(controls), [controls, attemptCount]);

  return {
    status,
    controls,
    changeControls: (change) => setControls((current) => ({ ...current, ...change })),
    retryJoin() {
      setStatus(INITIAL_STATUS);
      setAttemptCount(attemptCount + 1);
    },
  };
}
