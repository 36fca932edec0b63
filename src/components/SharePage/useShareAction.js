import Share from 'lucide-react-native/icons/share';
import {useStore} from 'react-redux';

import strings from 'localization/strings';
import {selectCurrentMarkups} from 'store/markup/selectors';
import {shareOpened} from 'store/sharePage/slice';
import {
  selectLocation,
  selectOpenExhibit,
  selectRotation,
} from 'store/viewer/selectors';

function selectShareSubject(state) {
  const {exhibitId, page} = selectLocation(state);
  return {
    exhibit: selectOpenExhibit(state),
    page,
    rotation: selectRotation(state, exhibitId, page),
    markups: selectCurrentMarkups(state),
  };
}

export function useShareAction() {
  const store = useStore();
  return {
    label: strings.sharePage.title,
    icon: Share,
    onPress: () =>
      store.dispatch(shareOpened(selectShareSubject(store.getState()))),
  };
}
