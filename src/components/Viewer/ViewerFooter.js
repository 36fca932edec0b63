import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import strings from 'localization/strings';
import {selectExhibitById} from 'store/matter/selectors';
import {selectBackTarget} from 'store/viewer/selectors';
import {backRequested} from 'store/viewer/slice';
import {PageStrip} from './PageStrip/PageStrip';
import styles from './styles';
import {ViewerFooterActions} from './ViewerSlots';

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

export function ViewerFooter({exhibit, page, isNarrow}) {
  return (
    <View style={styles.footer}>
      <PageStrip exhibit={exhibit} key={exhibit.filePath} page={page} />
      <BackButton isIconOnly={isNarrow} />
      <ViewerFooterActions />
    </View>
  );
}
