import Quote from 'lucide-react-native/icons/quote';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from 'hooks/useServices';
import strings from 'localization/strings';
import {selectRecognition} from 'store/citations/selectors';
import {
  citationCopyRequested,
  recognitionRequested,
} from 'store/citations/slice';
import {selectLocation} from 'store/viewer/selectors';

/** The first release of each system on which "Recognise citations" is offered. */
const MIN_RECOGNITION_VERSIONS = {ios: 17, android: 13};

export function useCopyCitationAction() {
  const dispatch = useDispatch();
  return {
    label: strings.citations.copy,
    description: strings.citations.dragHint,
    icon: Quote,
    onPress: () => dispatch(citationCopyRequested()),
  };
}

export function useRecognizeCitationsAction() {
  const dispatch = useDispatch();
  const {platform, systemMajorVersion} = useServices().device;
  const exhibitId = useSelector(state => selectLocation(state)?.exhibitId);
  const isRunning = useSelector(state => selectRecognition(state) !== null);
  if (systemMajorVersion < MIN_RECOGNITION_VERSIONS[platform]) {
    return null;
  }
  const {recognize, recognizeHint, recognizeBusyHint} = strings.citations;
  return {
    label: recognize,
    description: isRunning ? recognizeBusyHint : recognizeHint,
    icon: ScanText,
    isDisabled: isRunning,
    onPress: () => dispatch(recognitionRequested(exhibitId)),
  };
}
