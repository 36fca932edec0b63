import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Shrink from 'lucide-react-native/icons/shrink';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/IconButton/IconButton';
import {getFullWidthRegion} from 'domain/viewport';
import strings from 'localization/strings';
import {pageFitChosen} from 'store/pageFit/slice';
import {selectPresentationMode} from 'store/presentation/selectors';
import {selectRegion} from 'store/viewer/selectors';
import {regionChanged} from 'store/viewer/slice';
import styles from './styles';
import {usePageLayout} from './usePageLayout';

/**
 * Switches between the whole page and its full width. The choice lasts for later pages, except in
 * a presentation, where the full width is a zoom of this page that the display follows.
 */
export function FitButton(pageOptions) {
  const dispatch = useDispatch();
  const {layout} = usePageLayout(pageOptions);
  const hasRegion = useSelector(state => selectRegion(state) !== null);
  const isPresenting = useSelector(selectPresentationMode) !== 'off';
  if (!layout?.canFitWidth) {
    return null;
  }
  const showsWholePage = !hasRegion && !layout.isWidthFit;

  function fitWidth() {
    dispatch(
      isPresenting
        ? regionChanged(getFullWidthRegion(layout))
        : pageFitChosen('width'),
    );
  }

  function fitPage() {
    dispatch(regionChanged(null));
    if (layout.isWidthFit) {
      dispatch(pageFitChosen('page'));
    }
  }

  return (
    <IconButton
      icon={showsWholePage ? MoveHorizontal : Shrink}
      label={showsWholePage ? strings.viewer.fitWidth : strings.viewer.fitPage}
      onPress={showsWholePage ? fitWidth : fitPage}
      style={styles.fitButton}
    />
  );
}
