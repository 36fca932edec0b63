import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {CitedIn} from 'components/Citations/CitedIn';
import {StopNavigation} from 'components/HearingList/StopNavigation';
import strings from 'localization/strings';
import {selectCurrentStopIndex} from 'store/hearingList/selectors';
import {selectExhibitById} from 'store/matter/selectors';
import {selectBackTarget} from 'store/viewer/selectors';
import {backRequested} from 'store/viewer/slice';
import {PageStrip} from './PageStrip/PageStrip';
import styles from './styles';

function BackButton({isIconOnly}) {
  const dispatch = useDispatch();
  const target = useSelector(selectBackTarget);
  const exhibit = useSelector(state =>
    selectExhibitById(state, target?.exhibitId),
  );
  if (!exhibit) {
    return null;
  }
  const props = {
    icon: ArrowLeft,
    label: strings.viewer.backTo(exhibit, target.page),
    onPress: () => dispatch(backRequested()),
    variant: 'outline',
  };
  return isIconOnly ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} style={styles.backButton} />
  );
}

/** In a narrow Viewer the stop's controls take a row of their own. */
export function ViewerFooter({exhibit, page, isNarrow}) {
  const hasCurrentStop = useSelector(selectCurrentStopIndex) !== -1;
  const isCrowded = isNarrow || hasCurrentStop;
  return (
    <View style={[styles.footer, !isNarrow && styles.wideFooter]}>
      <View style={[styles.pageControls, !isNarrow && styles.fill]}>
        <PageStrip exhibit={exhibit} key={exhibit.filePath} page={page} />
        <BackButton isIconOnly={isCrowded} />
        <CitedIn isIconOnly={isCrowded} />
      </View>
      <StopNavigation
        noteLineCount={isNarrow ? 1 : 2}
        style={isNarrow ? styles.stopRow : styles.stopColumn}
      />
    </View>
  );
}
