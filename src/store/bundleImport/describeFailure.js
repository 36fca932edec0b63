import strings from 'localization/strings';

/**
 * Returns `{title, message, isBundleCorrupt, canRetry}` for an error of `importBundle`.
 * `isBundleCorrupt` means that the file itself can never be imported.
 */
export function describeFailure(error) {
  const {failures, unexpectedFailure, unreadableTitle} = strings.bundleImport;
  const describe = failures[error.code] ?? unexpectedFailure;
  const failure = describe({message: error.message, ...error.details});
  return {
    canRetry: false,
    isBundleCorrupt: failure.title === unreadableTitle,
    ...failure,
  };
}
