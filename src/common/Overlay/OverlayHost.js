import {createContext, useCallback, useState} from 'react';
import {View} from 'react-native';
import styles from './styles';

export const OverlayContext = createContext(null);

/** Whether a dialog or a menu is open. */
export const HasModalOverlayContext = createContext(false);

/**
 * Draws every mounted Overlay above `children`, in mount order. It replaces the core Modal, which
 * on iPadOS presents one at a time and would cover toasts and the lock screen.
 */
export function OverlayHost({children}) {
  const [overlays, setOverlays] = useState(() => new Map());

  const setOverlay = useCallback((id, overlay) => {
    setOverlays(previousOverlays => {
      const nextOverlays = new Map(previousOverlays);
      if (overlay) {
        nextOverlays.set(id, overlay);
      } else {
        nextOverlays.delete(id);
      }
      return nextOverlays;
    });
  }, []);

  const hasModalOverlay = [...overlays.values()].some(({isModal}) => isModal);

  return (
    <OverlayContext value={setOverlay}>
      <View
        // A flattened view would re-parent every native view when importantForAccessibility changes.
        collapsable={false}
        importantForAccessibility={
          hasModalOverlay ? 'no-hide-descendants' : 'auto'
        }
        style={styles.content}>
        <HasModalOverlayContext value={hasModalOverlay}>
          {children}
        </HasModalOverlayContext>
      </View>
      {[...overlays].map(([id, {element, isModal}]) => (
        <View accessibilityViewIsModal={isModal} key={id} style={styles.layer}>
          {element}
        </View>
      ))}
    </OverlayContext>
  );
}
