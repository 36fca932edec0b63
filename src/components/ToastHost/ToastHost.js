import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {selectIsPanelOpen} from 'store/layout/slice';
import {selectMatterId} from 'store/matter/selectors';
import {selectToast} from 'store/toast/slice';
import {selectIsGuest} from 'store/workspace/slice';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';
import styles, {CARD_MARGIN} from './styles';

const TONE_ICONS = {info: Info, success: CircleCheck, error: CircleAlert};
const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10000;
const PAGE_STRIP_CLEARANCE = 108;
const EDGE_CLEARANCE = 24;

/** Returns the width of the rail and the panel, so that a toast can be centered beside them. */
function useContentOffset() {
  const {isCompact} = useWindowLayout();
  const isMatterOpen = Boolean(useSelector(selectMatterId));
  const isPanelDocked = useSelector(selectIsPanelOpen) && !isCompact;
  const isGuest = useSelector(selectIsGuest);
  if (!isMatterOpen) {
    return isGuest ? 0 : sizes.rail;
  }
  return sizes.rail + (isPanelDocked ? sizes.panel : 0);
}

function ToastCard({toast: {tone, message, button}}) {
  const dispatch = useDispatch();
  const marginLeft = useContentOffset() + CARD_MARGIN;
  return (
    <View
      role="alert"
      style={[styles.card, {marginLeft}, tone === 'error' && styles.errorCard]}>
      <Icon color={colors.white} icon={TONE_ICONS[tone]} />
      <Text color={colors.white} style={styles.message}>
        {message}
      </Text>
      {button && (
        <Button
          label={button.label}
          onPress={() => {
            Toast.hide();
            dispatch(button.action);
          }}
          style={styles.button}
          variant="onDark"
        />
      )}
    </View>
  );
}

const toastRenderers = {
  card: ({isVisible, props}) => isVisible && <ToastCard toast={props} />,
};

export function ToastHost() {
  const toast = useSelector(selectToast);
  const insets = useSafeAreaInsets();
  const isMatterOpen = Boolean(useSelector(selectMatterId));
  const clearance = isMatterOpen ? PAGE_STRIP_CLEARANCE : EDGE_CLEARANCE;

  useEffect(() => {
    if (!toast) {
      Toast.hide();
      return;
    }
    const needsAttention = toast.tone === 'error' || toast.button;
    AccessibilityInfo.announceForAccessibility(toast.message);
    Toast.show({
      type: 'card',
      props: toast,
      visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    });
  }, [toast]);

  return (
    <Toast
      bottomOffset={insets.bottom + clearance}
      config={toastRenderers}
      position="bottom"
      type="card"
    />
  );
}
