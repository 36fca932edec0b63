import {use, useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {HasModalOverlayContext} from 'common/Overlay/OverlayHost';
import {useBackButton} from 'hooks/useBackButton';
import {useServices} from 'hooks/useServices';
import strings from 'localization/strings';
import {stopStepRequested} from 'store/hearingList/actions';
import {tabOpened} from 'store/layout/slice';
import {selectPresentationMode} from 'store/presentation/selectors';
import {
  blankToggled,
  callOutEnded,
  holdStarted,
} from 'store/presentation/slice';
import {toastShown} from 'store/toast/slice';
import {goToFocusRequested, pageTurnRequested} from 'store/viewer/slice';
import {useLeaveMatter} from './useLeaveMatter';

/** These work behind a dialog too, so that the display can always be blanked or held. */
const DISPLAY_ACTIONS_BY_KEY = {
  b: blankToggled(),
  // The blank button of many clickers sends a full stop.
  '.': blankToggled(),
  h: holdStarted(),
};

const ACTIONS_BY_KEY = {
  ...DISPLAY_ACTIONS_BY_KEY,
  ArrowLeft: pageTurnRequested(-1),
  ArrowUp: pageTurnRequested(-1),
  PageUp: pageTurnRequested(-1),
  ArrowRight: pageTurnRequested(1),
  ArrowDown: pageTurnRequested(1),
  PageDown: pageTurnRequested(1),
  p: stopStepRequested(-1),
  n: stopStepRequested(1),
  Escape: callOutEnded(),
  g: goToFocusRequested(),
  f: tabOpened('search'),
};

/**
 * Handles the keyboard, a clicker and Android's back button while a matter is open and unlocked.
 * Mount it before its siblings, whose back handlers then take precedence.
 */
export function HardwareControls() {
  const dispatch = useDispatch();
  const {keyCommands} = useServices();
  const hasModalOverlay = use(HasModalOverlayContext);
  const isPresenting = useSelector(selectPresentationMode) === 'display';
  const leaveMatter = useLeaveMatter();

  const runKeyCommand = useEffectEvent(({key}) => {
    const action = (hasModalOverlay ? DISPLAY_ACTIONS_BY_KEY : ACTIONS_BY_KEY)[
      key
    ];
    if (action) {
      dispatch(action);
    }
  });
  useEffect(
    () => keyCommands.subscribe(command => runKeyCommand(command)),
    [keyCommands],
  );

  // A page swipe that starts at the screen's edge is the system's back gesture.
  useBackButton(() => {
    if (isPresenting) {
      dispatch(toastShown({message: strings.presenter.stopBeforeLeaving}));
    } else {
      leaveMatter();
    }
  });

  return null;
}
