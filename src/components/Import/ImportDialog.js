import {useSelector} from 'react-redux';
import {selectBundleImport} from 'store/bundleImport/slice';
import {BundleDialog} from './BundleDialog';
import {FailureDialog} from './FailureDialog';
import {PassphraseDialog} from './PassphraseDialog';

/** Shows the running import over any screen. The sample needs a dialog only when it fails. */
export function ImportDialog() {
  const bundleImport = useSelector(selectBundleImport);
  const {status, request} = bundleImport;
  if (status === 'failed') {
    return <FailureDialog failure={bundleImport.failure} request={request} />;
  }
  if (status === 'idle' || request.source === 'sample') {
    return null;
  }
  const fileName = request.file?.name ?? request.name;
  return status === 'passphrase' ? (
    <PassphraseDialog
      fileName={fileName}
      passphraseState={bundleImport.passphraseState}
    />
  ) : (
    <BundleDialog bundleImport={bundleImport} fileName={fileName} />
  );
}
