import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDispatch, useSelector} from 'react-redux';

import {Banner} from 'common/Banner/Banner';
import strings from 'localization/strings';
import {
  selectHasWriteFailed,
  writeRetryRequested,
} from 'store/pendingWrites/slice';

export function UnsavedWorkBanner({isEdgeToEdge}) {
  const dispatch = useDispatch();
  const hasWriteFailed = useSelector(selectHasWriteFailed);

  return (
    hasWriteFailed && (
      <Banner
        actionLabel={strings.common.tryAgain}
        icon={TriangleAlert}
        isEdgeToEdge={isEdgeToEdge}
        message={strings.markup.unsaved}
        onAction={() => dispatch(writeRetryRequested())}
        tone="error"
      />
    )
  );
}
