import Minimize from 'lucide-react-native/icons/minimize';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import MonitorUp from 'lucide-react-native/icons/monitor-up';
import Play from 'lucide-react-native/icons/play';
import Snowflake from 'lucide-react-native/icons/snowflake';
import {View} from 'react-native';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import strings from 'localization/strings';
import {
  blankToggled,
  callOutEnded,
  holdStarted,
  openPageShown,
  presentationResumed,
  presentRequested,
} from 'store/presentation/slice';
import {colors} from 'theme/colors';
import {BarButton} from './BarButton';
import {selectBarState} from './barState';
import {RevealControls} from './RevealControls';
import styles from './styles';

function BarControls({status, isHeld, isCallOut, canPresent, pageName}) {
  const dispatch = useDispatch();
  const text = strings.presenter;
  const renderButton = (label, icon, action, isPrimary) => (
    <BarButton
      icon={icon}
      isPrimary={isPrimary}
      label={label}
      onPress={() => dispatch(action)}
    />
  );
  const showButton = renderButton(
    text.showThisPage,
    MonitorUp,
    openPageShown(),
    true,
  );
  const blankButton = renderButton(text.blank, MonitorOff, blankToggled());

  switch (status) {
    case 'paused':
      return renderButton(text.resume, Play, presentationResumed(), true);
    case 'blank':
      // The last button replaces Blank, so a double tap there must not show the private page.
      return (
        <>
          {showButton}
          {isHeld &&
            pageName &&
            renderButton(text.showAgain(pageName), Play, blankToggled())}
        </>
      );
    case 'held':
      return (
        <>
          {showButton}
          {blankButton}
        </>
      );
    case 'following':
      return (
        <>
          {canPresent &&
            renderButton(
              text.presentOnDisplay,
              MonitorUp,
              presentRequested(),
              true,
            )}
          {isCallOut && renderButton(text.endCallOut, Minimize, callOutEnded())}
          <RevealControls />
          {renderButton(text.hold, Snowflake, holdStarted())}
          {blankButton}
        </>
      );
    default:
      return null;
  }
}

/** Says what the tribunal sees whenever a display is connected or a presentation is running. */
export function PresenterBar() {
  const barState = useSelector(selectBarState, shallowEqual);
  if (!barState) {
    return null;
  }
  const {icon, color, message, displayName} = barState;
  return (
    <View style={[styles.bar, {backgroundColor: color}]}>
      <View
        aria-live="polite"
        role="status"
        style={styles.barStatus}
        testID="presenter-status">
        <Icon color={colors.white} icon={icon} size={16} />
        <Text
          color={colors.white}
          numberOfLines={2}
          style={styles.barText}
          weight="medium">
          {message}
        </Text>
        {displayName && (
          <Text
            color={colors.white}
            numberOfLines={1}
            style={styles.displayName}>
            {`· ${displayName}`}
          </Text>
        )}
      </View>
      <View style={styles.barControls}>
        <BarControls {...barState} />
      </View>
    </View>
  );
}
