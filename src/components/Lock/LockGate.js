import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  selectIsMatterLocked,
  selectIsRelockTimerRunning,
  selectPromptedMatterTitle,
} from 'store/lock/selectors';
import {selectMatter} from 'store/matter/selectors';
import {LockScreen} from './LockScreen';
import styles from './styles';

/**
 * Unmounts `children` (every screen, dialog and toast) while the open matter is locked. Until the
 * re-lock is decided they are covered, so the first frame after a long absence shows nothing.
 */
export function LockGate({children}) {
  const isLocked = useSelector(selectIsMatterLocked);
  const isTimerRunning = useSelector(selectIsRelockTimerRunning);
  const promptedTitle = useSelector(selectPromptedMatterTitle);
  const openTitle = useSelector(state => selectMatter(state)?.title);
  const isPrompting = promptedTitle !== null;
  return (
    <>
      {!isLocked && (
        <View
          aria-hidden={isPrompting || isTimerRunning}
          // A flattened view would re-parent every native view when aria-hidden changes.
          collapsable={false}
          style={styles.app}>
          {children}
        </View>
      )}
      {isTimerRunning && <View style={styles.cover} />}
      {(isLocked || isPrompting) && (
        <LockScreen
          isPrompting={isPrompting}
          matterTitle={promptedTitle ?? openTitle}
        />
      )}
    </>
  );
}
