import { useIsFocused } from '@react-navigation/native';
import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from './useRequiredContext';

/** The layers that are open above the screens, lowest first. */
export type ModalLayerStore = StoreApi<{ layers: { id: string; isFullScreen: boolean }[] }>;

export const ModalLayerContext = createContext<ModalLayerStore | null>(null);

export function useModalLayerStore(): ModalLayerStore {
  return useRequiredContext(ModalLayerContext, 'ModalLayerContext');
}

/** Unlike `useIsFocused`, this is also false under a full-screen layer such as a call, which has no route. */
export function useIsScreenVisible(): boolean {
  const isCovered = useStore(useModalLayerStore(), ({ layers }) =>
    layers.some((layer) => layer.isFullScreen),
  );
  return useIsFocused() && !isCovered;
}
