import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useDispatch} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {Text} from 'common/Text/Text';
import strings from 'localization/strings';
import {
  bundlePickRequested,
  importDismissed,
  importRequested,
} from 'store/bundleImport/slice';
import {colors} from 'theme/colors';

const text = strings.bundleImport;

export function FailureDialog({failure, request}) {
  const dispatch = useDispatch();
  const closeDialog = () => dispatch(importDismissed());

  function continueImport() {
    closeDialog();
    dispatch(
      failure.canRetry ? importRequested(request) : bundlePickRequested(),
    );
  }

  return (
    <Dialog
      actions={
        <>
          <Button label={strings.common.close} onPress={closeDialog} />
          {request.source === 'file' && (
            <Button
              label={
                failure.canRetry ? strings.common.tryAgain : text.chooseAnother
              }
              onPress={continueImport}
              variant="accent"
            />
          )}
        </>
      }
      onDismiss={closeDialog}
      overline={request.file?.name ?? request.name}
      title={failure.title}>
      <Banner icon={CircleAlert} message={failure.message} tone="error" />
      <Text color={colors.secondaryText}>{text.nothingChanged}</Text>
    </Dialog>
  );
}
