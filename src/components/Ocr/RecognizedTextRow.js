import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import {SettingsRow} from 'components/Settings/SettingsCard';
import strings from 'localization/strings';
import {
  ocrClearRequested,
  ocrRequeueRequested,
  selectOcrCounts,
} from 'store/ocr/slice';

function describeCounts({pending, done, failed, cleared}) {
  const totalCount = pending + done + failed + cleared;
  if (totalCount === 0) {
    return strings.ocr.settingsNoScans;
  }
  return cleared === totalCount
    ? strings.ocr.settingsCleared(cleared)
    : strings.ocr.settingsRead(done, totalCount);
}

/** The Settings row that clears a matter's recognized text, or has its scans read again. */
export function RecognizedTextRow({matter}) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const counts = useSelector(state => selectOcrCounts(state, matter.id));
  const clearText = () => {
    setIsConfirming(false);
    dispatch(ocrClearRequested(matter.id));
  };
  return (
    <SettingsRow
      description={describeCounts(counts)}
      title={strings.ocr.settingsTitle}>
      {counts.cleared > 0 && (
        <Button
          label={strings.ocr.readAgain}
          onPress={() => dispatch(ocrRequeueRequested(matter.id))}
        />
      )}
      {counts.done > 0 && (
        <Button
          label={strings.ocr.clear}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          confirmLabel={strings.ocr.confirm}
          isDestructive
          message={strings.ocr.confirmMessage}
          onCancel={() => setIsConfirming(false)}
          onConfirm={clearText}
          overline={matter.title}
          title={strings.ocr.confirmTitle}
        />
      )}
    </SettingsRow>
  );
}
