import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {ProgressBar} from 'common/ProgressBar/ProgressBar';
import {Text} from 'common/Text/Text';
import strings from 'localization/strings';
import {selectMatterId} from 'store/matter/selectors';
import {
  ocrRequeueRequested,
  selectOcrCounts,
  selectOcrPauseReason,
} from 'store/ocr/slice';
import {colors} from 'theme/colors';
import {FailedPagesDialog} from './FailedPagesDialog';
import styles from './styles';

function OcrProgress({counts: {pending, done, failed}}) {
  const pauseReason = useSelector(selectOcrPauseReason);
  const finishedCount = done + failed;
  const totalCount = finishedCount + pending;
  const label = pauseReason ? strings.ocr.paused : strings.ocr.reading;
  return (
    <View style={styles.progress}>
      <View style={styles.progressLabels}>
        <Text
          color={colors.secondaryText}
          style={styles.progressTitle}
          variant="caption">
          {label}
        </Text>
        <Text color={colors.secondaryText} variant="caption">
          {strings.ocr.progress(finishedCount, totalCount)}
        </Text>
      </View>
      <ProgressBar
        color={pauseReason ? colors.secondaryText : colors.accent}
        fraction={finishedCount / totalCount}
        label={label}
      />
      {pauseReason && (
        <Text color={colors.warning} role="status" variant="caption">
          {strings.ocr.pauseReasons[pauseReason]}
        </Text>
      )}
    </View>
  );
}

function FailedPagesBanner({pageCount, onRetry}) {
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <Banner
        actionLabel={strings.ocr.showFailed}
        icon={TriangleAlert}
        message={strings.ocr.failedCount(pageCount)}
        onAction={() => setIsListOpen(true)}
        tone="warning"
      />
      {isListOpen && (
        <FailedPagesDialog
          onClose={() => setIsListOpen(false)}
          onRetry={onRetry}
        />
      )}
    </>
  );
}

/** Says which scanned pages of the open matter search does not cover yet, and why. */
export function OcrStatus() {
  const dispatch = useDispatch();
  const matterId = useSelector(selectMatterId);
  const counts = useSelector(state => selectOcrCounts(state, matterId));
  const requeuePages = () => dispatch(ocrRequeueRequested(matterId));
  return (
    <>
      {counts.pending > 0 && <OcrProgress counts={counts} />}
      {counts.failed > 0 && (
        <FailedPagesBanner onRetry={requeuePages} pageCount={counts.failed} />
      )}
      {counts.cleared > 0 && (
        <Banner
          actionLabel={strings.ocr.read}
          icon={ScanText}
          message={strings.ocr.clearedCount(counts.cleared)}
          onAction={requeuePages}
        />
      )}
    </>
  );
}
