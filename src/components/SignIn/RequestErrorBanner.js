import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Banner} from 'common/Banner/Banner';
import {ApiErrorCode} from 'http/apiError';
import {describeApiError} from 'localization/describeApiError';

const ICONS = {
  [ApiErrorCode.NETWORK]: WifiOff,
  [ApiErrorCode.TOO_MANY_ATTEMPTS]: Hourglass,
  [ApiErrorCode.TOO_MANY_REQUESTS]: Hourglass,
};

export function RequestErrorBanner({error}) {
  return (
    <Banner
      icon={ICONS[error.code] ?? CircleAlert}
      message={describeApiError(error)}
      tone="error"
    />
  );
}
