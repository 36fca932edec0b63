import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import FileInput from 'lucide-react-native/icons/file-input';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {
  downloadCancelled,
  downloadDiscardRequested,
  downloadImportRequested,
  downloadRequested,
  isDownloadActive,
} from 'store/download/slice';
import {matterOpenRequested} from 'store/matter/slice';
import styles from './styles';

function getStartLabel({serverMatter, storedMatter, download}) {
  if (download) {
    return download.receivedBytes > 0
      ? strings.download.resume
      : strings.common.tryAgain;
  }
  return storedMatter?.revision < serverMatter.revision
    ? strings.download.update
    : strings.download.download;
}

/** Returns the props of the card's main button, with the `action` that it dispatches. */
function getMainButton(props) {
  const {serverMatter, storedMatter, download, canDownload, isKeyMissing} =
    props;
  const matterId = serverMatter.id;
  if (isDownloadActive(download)) {
    return {label: strings.common.cancel, action: downloadCancelled(matterId)};
  }
  if (download?.status === 'ready') {
    return {
      label: strings.download.import,
      icon: FileInput,
      variant: 'navy',
      action: downloadImportRequested(matterId),
    };
  }
  const isCurrent = storedMatter?.revision >= serverMatter.revision;
  if (!download && isCurrent && !isKeyMissing) {
    return {
      label: strings.download.open,
      action: matterOpenRequested({matterId}),
    };
  }
  return {
    label: getStartLabel(props),
    icon: ArrowDownToLine,
    variant: 'navy',
    isDisabled: !canDownload,
    action: downloadRequested(serverMatter),
  };
}

function DiscardButton({download: {serverMatter, receivedBytes}}) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const {id, title} = serverMatter;
  const hasBytes = receivedBytes > 0;
  const label = hasBytes ? strings.download.discard : strings.common.dismiss;
  function discardDownload() {
    setIsConfirming(false);
    dispatch(downloadDiscardRequested(id));
  }
  return (
    <>
      <Button
        aria-label={strings.download.actionLabel(label, title)}
        label={label}
        onPress={hasBytes ? () => setIsConfirming(true) : discardDownload}
      />
      {isConfirming && (
        <ConfirmDialog
          confirmLabel={label}
          isDestructive
          message={strings.download.discardMessage(receivedBytes)}
          onCancel={() => setIsConfirming(false)}
          onConfirm={discardDownload}
          overline={title}
          title={strings.download.discardTitle}
        />
      )}
    </>
  );
}

export function DownloadActions(props) {
  const {serverMatter, download} = props;
  const dispatch = useDispatch();
  const {isNarrow} = useWindowLayout();
  const {action, ...buttonProps} = getMainButton(props);
  return (
    <View style={styles.actions}>
      {download && !isDownloadActive(download) && (
        <DiscardButton download={download} />
      )}
      <Button
        {...buttonProps}
        aria-label={strings.download.actionLabel(
          buttonProps.label,
          serverMatter.title,
        )}
        onPress={() => dispatch(action)}
        style={[styles.mainButton, isNarrow && styles.narrowMainButton]}
      />
    </View>
  );
}
