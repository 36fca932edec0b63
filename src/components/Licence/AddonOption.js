import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import {useRequest} from 'hooks/useRequest';
import {useServices} from 'hooks/useServices';
import strings from 'localization/strings';
import {addonConfirmed} from 'store/licence/slice';
import {colors} from 'theme/colors';
import styles from './styles';

/** Buys or restores the add-on. `onLicensed` gets the message to show. */
export function AddonOption({onLicensed}) {
  const dispatch = useDispatch();
  const {billing} = useServices();
  const request = useRequest(method => billing[method](), {
    onSuccess(isOwned) {
      if (isOwned) {
        dispatch(addonConfirmed());
        onLicensed(strings.licence.addonActive);
      }
    },
  });
  const getButtonProps = method => ({
    isDisabled: request.isPending,
    isLoading: request.isPending && request.variables === method,
    onPress: () => request.mutate(method),
    style: styles.optionButton,
  });
  const foundNothing =
    request.variables === 'restore' && request.data === false;

  return (
    <View style={styles.option}>
      <View>
        <Text role="heading" variant="heading">
          {strings.licence.addonTitle}
        </Text>
        <Text color={colors.secondaryText} variant="caption">
          {strings.licence.addonHelp}
        </Text>
      </View>
      <View style={styles.optionButtons}>
        <Button
          label={strings.licence.buy}
          variant="accent"
          {...getButtonProps('purchaseAddon')}
        />
        <Button
          label={strings.licence.restore}
          {...getButtonProps('restore')}
        />
      </View>
      {(request.isError || foundNothing) && (
        <Text color={colors.error} role="alert" variant="caption">
          {foundNothing
            ? strings.licence.nothingToRestore
            : strings.licence.billingFailed}
        </Text>
      )}
    </View>
  );
}
