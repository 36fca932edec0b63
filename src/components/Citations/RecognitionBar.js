import ScanText from 'lucide-react-native/icons/scan-text';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {ProgressBar} from 'common/ProgressBar/ProgressBar';
import {Text} from 'common/Text/Text';
import strings from 'localization/strings';
import {selectRecognition} from 'store/citations/selectors';
import {recognitionCancelled} from 'store/citations/slice';
import {selectExhibitById} from 'store/matter/selectors';
import {colors} from 'theme/colors';
import styles from './styles';

/** The progress of "Recognise citations", which continues while other documents are read. */
export function RecognitionBar() {
  const dispatch = useDispatch();
  const recognition = useSelector(selectRecognition);
  const source = useSelector(state =>
    selectExhibitById(state, recognition?.exhibitId),
  );
  if (!source) {
    return null;
  }
  const title = strings.citations.recognizing(source);
  return (
    <View style={styles.bar}>
      <Icon color={colors.info} icon={ScanText} />
      <View style={styles.flexible}>
        <Text numberOfLines={1} weight="medium">
          {title}
        </Text>
        <View style={styles.progressRow}>
          <View style={styles.flexible}>
            <ProgressBar
              color={colors.info}
              fraction={(recognition.page - 1) / source.pageCount}
              label={title}
              trackColor={colors.white}
            />
          </View>
          <Text color={colors.info} variant="caption">
            {strings.viewer.pagePosition(recognition.page, source.pageCount)}
          </Text>
        </View>
      </View>
      <Button
        label={strings.common.cancel}
        onPress={() => dispatch(recognitionCancelled())}
        variant="plain"
      />
    </View>
  );
}
