import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDispatch, useSelector} from 'react-redux';

import {Banner} from 'common/Banner/Banner';
import strings from 'localization/strings';
import {
  selectHasWriteFailed,
  writeRetryRequested,
} from 'store/pendingWrites/slice';

import styles from './styles';

export function UnsavedWorkBanner() {
  const dispatch = useDispatch();
  const hasWriteFailed = useSelector(selectHasWriteFailed);

  return (
    hasWriteFailed && (
      <Banner
        actionLabel={strings.common.tryAgain}
        icon={TriangleAlert}
        message={strings.markup.unsaved}
        onAction={() => dispatch(writeRetryRequested())}
        style={styles.banner}
        tone="error"
      />
    )
  );
}
