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
  selectOutputFrame,
  selectPresentation,
} from 'store/presentation/selectors';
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

function getMessage(status, isRehearsal, pageName) {
  const text = strings.presenter;
  const seesPage = (isRehearsal ? text.wouldSee : text.sees)(pageName);
  const seesBlank = isRehearsal ? text.wouldSeeBlank : text.seesBlank;
  return {
    ready: seesBlank,
    following: seesPage,
    held: text.onHold(seesPage),
    blank: seesBlank,
    paused: text.paused(seesBlank),
    disconnected: text.disconnected,
  }[status];
}

/** Returns the flat object that PresenterBar renders, or null when there is no bar. */
export function selectBarState(state) {
  const status = selectStatus(state);
  if (!status) {
    return null;
  }
  const {mode, isHeld, callOutRegion} = selectPresentation(state);
  const display = selectDisplay(state);
  const frame = selectChosenFrame(state);
  const pageName =
    frame &&
    strings.common.pageName(
      selectExhibitById(state, frame.exhibitId),
      frame.page,
    );
  const isRehearsal = mode === 'rehearsal';
  const {icon, color} = APPEARANCE_BY_STATUS[status];
  return {
    status,
    icon,
    color: isRehearsal && status === 'following' ? colors.info : color,
    message: getMessage(status, isRehearsal, pageName),
    displayName: isRehearsal ? null : display?.name,
    pageName,
    isHeld,
    isCallOut: callOutRegion !== null,
    canPresent: isRehearsal && display !== null,
  };
}
