import {PixelRatio, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Text} from 'common/Text/Text';
import {Display} from 'components/Display/Display';
import {useDisplayChannel} from 'components/Display/DisplayChannel';
import {usePageCache} from 'hooks/usePageCache';
import strings from 'localization/strings';
import {
  selectOutputFrame,
  selectPresentationMode,
} from 'store/presentation/selectors';
import {displayRenderFailed} from 'store/presentation/slice';
import {colors} from 'theme/colors';
import styles, {REHEARSAL_SIZE} from './styles';

const REHEARSAL_DISPLAY = {...REHEARSAL_SIZE, scale: PixelRatio.get()};

function PreviewScreen() {
  const dispatch = useDispatch();
  const frame = useSelector(selectOutputFrame);
  const pageCache = usePageCache();
  const channel = useDisplayChannel();
  return (
    frame && (
      <Display
        channel={channel}
        display={REHEARSAL_DISPLAY}
        frame={frame}
        onError={() => dispatch(displayRenderFailed())}
        pageCache={pageCache}
      />
    )
  );
}

/** A small 16:9 display in a corner of the Viewer. Touches pass through it. */
export function RehearsalPreview() {
  return (
    useSelector(selectPresentationMode) === 'rehearsal' && (
      <View style={styles.preview}>
        <View style={styles.previewScreen}>
          <PreviewScreen />
        </View>
        <Text
          color={colors.textOnNavy}
          style={styles.previewCaption}
          variant="footnote">
          {strings.presenter.rehearsalPreview}
        </Text>
      </View>
    )
  );
}
