import CircleDot from 'lucide-react-native/icons/circle-dot';
import Monitor from 'lucide-react-native/icons/monitor';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Pause from 'lucide-react-native/icons/pause';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Unplug from 'lucide-react-native/icons/unplug';
import strings from 'localization/strings';
import {selectDisplay} from 'store/display/slice';
import {selectExhibitById} from 'store/matter/selectors';
import {
  selectChosenFrame,
  selectIsDisplayLoading,
  selectIsLive,
  selectOutputFrame,
  selectPresentation,
} from 'store/presentation/selectors';
import {selectVisiblePage} from 'store/shownPages/slice';
import {colors} from 'theme/colors';

const APPEARANCE_BY_STATUS = {
  ready: {icon: Monitor, color: colors.navyRaised},
  following: {icon: CircleDot, color: colors.success},
  held: {icon: Snowflake, color: colors.warning},
  blank: {icon: MonitorOff, color: colors.navy},
  paused: {icon: Pause, color: colors.warning},
  disconnected: {icon: Unplug, color: colors.error},
};

function selectStatus(state) {
  const {mode, isPaused, isHeld} = selectPresentation(state);
  const isConnected = selectDisplay(state) !== null;
  if (mode === 'off') {
    return isConnected ? 'ready' : null;
  }
  if (isPaused) {
    return isConnected ? 'paused' : 'disconnected';
  }
  if (!selectOutputFrame(state)) {
    return 'blank';
  }
  return isHeld ? 'held' : 'following';
}

function selectPageName(state, location) {
  const exhibit = selectExhibitById(state, location?.exhibitId);
  return exhibit && strings.common.pageName(exhibit, location.page);
}

/** Until the display has drawn the chosen page, the message names the page that it still shows. */
function selectMessage(state, status) {
  const text = strings.presenter;
  const isLoading = selectIsDisplayLoading(state);
  const isRehearsal = selectPresentation(state).mode === 'rehearsal';
  const pageName = selectPageName(
    state,
    isLoading ? selectVisiblePage(state) : selectOutputFrame(state),
  );
  const sentence = (isRehearsal ? text.wouldSee : text.sees)(
    pageName ?? text.blankScreen,
  );
  if (isLoading) {
    return text.loading(sentence);
  }
  return (
    {
      held: text.onHold(sentence),
      paused: text.paused(sentence),
      disconnected: text.disconnected,
    }[status] ?? sentence
  );
}

/** Returns the flat object that PresenterBar renders, or null when there is no bar. */
export function selectBarState(state) {
  const status = selectStatus(state);
  if (!status) {
    return null;
  }
  const {mode, isHeld, callOutRegion} = selectPresentation(state);
  const display = selectDisplay(state);
  const isRehearsal = mode === 'rehearsal';
  // With the name, the other messages would wrap in a narrow Viewer.
  const namesDisplay =
    status === 'ready' ||
    (selectIsLive(state) && !selectIsDisplayLoading(state));
  const {icon, color} = APPEARANCE_BY_STATUS[status];
  return {
    status,
    icon,
    color: isRehearsal && status === 'following' ? colors.info : color,
    message: selectMessage(state, status),
    displayName: namesDisplay ? display.name : null,
    pageName: selectPageName(state, selectChosenFrame(state)),
    isHeld,
    isCallOut: callOutRegion !== null,
    canPresent: isRehearsal && display !== null,
  };
}
