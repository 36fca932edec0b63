import Cable from 'lucide-react-native/icons/cable';
import Cast from 'lucide-react-native/icons/cast';
import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {useServices} from 'hooks/useServices';
import strings from 'localization/strings';
import {selectDisplay} from 'store/display/slice';
import {selectPresentation} from 'store/presentation/selectors';
import {connectHelpClosed, presentationStarted} from 'store/presentation/slice';
import {colors} from 'theme/colors';
import styles from './styles';

function ConnectionMethod({icon, title, description}) {
  return (
    <View style={styles.method}>
      <View style={styles.methodIcon}>
        <Icon icon={icon} />
      </View>
      <View style={styles.fill}>
        <Text weight="medium">{title}</Text>
        <Text color={colors.secondaryText}>{description}</Text>
      </View>
    </View>
  );
}

/** Explains how to connect a display and offers a rehearsal, or offers to present once one is connected. */
export function ConnectDialog() {
  const dispatch = useDispatch();
  const {device} = useServices();
  const display = useSelector(selectDisplay);
  const isOpen = useSelector(
    state => selectPresentation(state).isConnectHelpOpen,
  );
  const text = strings.presenter;
  return (
    isOpen && (
      <ConfirmDialog
        confirmLabel={display ? text.presentOnDisplay : text.rehearse}
        message={text.connectMessage}
        onCancel={() => dispatch(connectHelpClosed())}
        onConfirm={() =>
          dispatch(presentationStarted(display ? 'display' : 'rehearsal'))
        }
        title={text.connectTitle}>
        <ConnectionMethod
          description={text.wired}
          icon={Cable}
          title={text.wiredTitle}
        />
        <ConnectionMethod
          description={text.wireless[device.platform]}
          icon={Cast}
          title={text.wirelessTitle}
        />
        {display ? (
          <Banner
            icon={MonitorCheck}
            message={text.displayReady(display.name)}
            tone="success"
          />
        ) : (
          <Banner
            icon={TriangleAlert}
            message={text.mirroringAdvice}
            tone="warning"
          />
        )}
      </ConfirmDialog>
    )
  );
}
