import { useId, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createStore, useStore } from 'zustand';
import {
  ModalLayerContext,
  useModalLayerStore,
  type ModalLayerStore,
} from '../../hooks/common/useModalLayers';

interface LayerViewProps extends PropsWithChildren {
  /** Omitted for the content below every layer. */
  layerId?: string;
  isVisible?: boolean;
}

/** Screen readers reach only the top layer. `aria-modal` does nothing on Android and hides only siblings on iOS. */
function LayerView({ layerId, isVisible = true, children }: LayerViewProps) {
  const isOnTop = useStore(useModalLayerStore(), ({ layers }) => layers.at(-1)?.id === layerId);
  return (
    <View
      // A view that is flattened only at times would detach and reattach its native children.
      collapsable={false}
      accessibilityElementsHidden={!isOnTop}
      importantForAccessibility={isOnTop ? 'auto' : 'no-hide-descendants'}
      style={[styles.layer, !isVisible && styles.hiddenLayer]}
    >
      {children}
    </View>
  );
}

/** Renders `children`, and above them each ModalLayer that they contain. */
export function ModalLayerHost({ children }: PropsWithChildren) {
  const [store] = useState<ModalLayerStore>(() => createStore(() => ({ layers: [] })));
  return (
    <ModalLayerContext value={store}>
      <Portal.Host>
        <LayerView>{children}</LayerView>
      </Portal.Host>
    </ModalLayerContext>
  );
}

interface ModalLayerProps extends PropsWithChildren {
  /** An invisible layer keeps the state of its children. */
  isVisible?: boolean;
  isFullScreen?: boolean;
}

export function ModalLayer({ isVisible = true, isFullScreen = false, children }: ModalLayerProps) {
  const store = useModalLayerStore();
  const id = useId();

  useLayoutEffect(() => {
    if (!isVisible) return;
    store.setState(({ layers }) => ({ layers: [...layers, { id, isFullScreen }] }));
    return () => store.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) }));
  }, [store, id, isVisible, isFullScreen]);

  return (
    <Portal>
      <LayerView layerId={id} isVisible={isVisible}>
        {children}
      </LayerView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  hiddenLayer: { display: 'none' },
});
