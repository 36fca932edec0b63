import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

/**
 * Measures how much of the view in `viewRef` the keyboard covers. KeyboardAvoidingView measures
 * from its parent's origin, so it is right only for a view that starts at the top of the window.
 */
export function useKeyboardOverlap() {
  const viewRef = useRef(null);
  const [overlapHeight, setOverlapHeight] = useState(0);

  useEffect(() => {
    // iPadOS reports a screenY of 0 with Prefer Cross-Fade Transitions, which is no position.
    const measureOverlap = ({screenY}) =>
      viewRef.current?.measureInWindow((x, y, width, height) =>
        setOverlapHeight(screenY > 0 ? Math.max(0, y + height - screenY) : 0),
      );
    if (Keyboard.isVisible()) {
      measureOverlap(Keyboard.metrics());
    }
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        measureOverlap(event.endCoordinates),
      ),
      Keyboard.addListener('keyboardDidHide', () => setOverlapHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return {viewRef, overlapHeight};
}
