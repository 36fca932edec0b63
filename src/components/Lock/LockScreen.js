import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import {useEffect} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {useBackButton} from 'hooks/useBackButton';
import strings from 'localization/strings';
import {selectBiometryType} from 'store/lock/selectors';
import {lockScreenLeft, unlockRequested} from 'store/lock/slice';
import {colors} from 'theme/colors';
import styles from './styles';

const BIOMETRY_ICONS = {face: ScanFace, fingerprint: FingerprintPattern};

export function LockScreen({matterTitle, isPrompting}) {
  const dispatch = useDispatch();
  const biometryType = useSelector(selectBiometryType);
  useBackButton(() => isPrompting || dispatch(lockScreenLeft()));
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View accessibilityViewIsModal style={styles.cover}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.tile}>
          <Icon color={colors.white} icon={Lock} size={40} />
        </View>
        <View style={styles.textBlock}>
          <Text
            color={colors.white}
            role="heading"
            style={styles.text}
            variant="display">
            {strings.lock.locked}
          </Text>
          <Text
            color={colors.white}
            style={styles.text}
            variant="heading"
            weight="medium">
            {matterTitle}
          </Text>
          <Text color={colors.textOnNavy} style={styles.text}>
            {strings.lock.unlockHelp[biometryType] ?? strings.lock.passcodeHelp}
          </Text>
        </View>
        <View style={styles.actions}>
          <Button
            icon={BIOMETRY_ICONS[biometryType]}
            isLoading={isPrompting}
            label={strings.lock.unlock}
            onPress={() => dispatch(unlockRequested())}
            variant="accent"
          />
          <Button
            isDisabled={isPrompting}
            label={strings.lock.backToMatters}
            onPress={() => dispatch(lockScreenLeft())}
            variant="onDark"
          />
        </View>
      </ScrollView>
    </View>
  );
}
