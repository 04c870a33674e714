import { mergeSlots, type AvailabilitySlot, type ExpertSettings } from '@gwiji/domain';
import { useMemo } from 'react';
import {
  getCredentialsSource,
  getExpertSource,
  getPublicProfileSource,
  getSlotsSource,
  saveExpertSettings,
  saveSlots,
} from '../../lib/api/experts';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLiveDocument, useLiveList } from '../common/useLiveList';

export function useExpertDocument() {
  const { firebase, expertId } = useSession();
  return useLiveDocument(getExpertSource(firebase, expertId));
}

export function usePublicProfile() {
  const { firebase, expertId } = useSession();
  return useLiveDocument(getPublicProfileSource(firebase, expertId));
}

export function useCredentials() {
  const { firebase, expertId } = useSession();
  return useLiveList(getCredentialsSource(firebase, expertId));
}

export function useSlots() {
  const { firebase, expertId } = useSession();
  const list = useLiveList(getSlotsSource(firebase, expertId));
  return useMemo(() => ({ ...list, items: list.items && mergeSlots(list.items) }), [list]);
}

export function useSaveSettings() {
  const { firebase, expertId } = useSession();
  return useAsyncAction((settings: Partial<ExpertSettings>) =>
    saveExpertSettings(firebase, expertId, settings),
  );
}

export function useSaveSlots() {
  const { firebase, expertId } = useSession();
  return useAsyncAction((slots: AvailabilitySlot[]) => saveSlots(firebase, expertId, slots));
}
