import PackageCheck from 'lucide-react-native/icons/package-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {Banner} from 'common/Banner/Banner';
import {ProgressBar} from 'common/ProgressBar/ProgressBar';
import {Text} from 'common/Text/Text';
import {MatterStatus} from 'components/Matters/MatterStatus';
import {describeApiError} from 'localization/describeApiError';
import strings from 'localization/strings';
import {colors} from 'theme/colors';
import styles from './styles';

function describeFailure({code, details}) {
  if (!code) {
    return strings.download.unexpectedFailure;
  }
  return strings.download.failures[code]?.(details) ?? describeApiError({code});
}

function ByteProgress({download: {serverMatter, status, receivedBytes}}) {
  const {title, sizeBytes} = serverMatter;
  const isRunning = status === 'running';
  const isVerifying = isRunning && receivedBytes >= sizeBytes;
  return (
    <>
      <View style={styles.progressText}>
        <Text variant="caption" weight="medium">
          {strings.download.statuses[isVerifying ? 'verifying' : status]}
        </Text>
        <Text color={colors.secondaryText} variant="caption">
          {strings.download.byteProgress(receivedBytes, sizeBytes)}
        </Text>
      </View>
      <ProgressBar
        color={isRunning ? colors.accent : colors.secondaryText}
        fraction={receivedBytes / sizeBytes}
        label={strings.download.progressLabel(title)}
      />
    </>
  );
}

export function DownloadProgress({download}) {
  const {status, failure, receivedBytes} = download;
  if (status === 'ready') {
    return (
      <MatterStatus
        color={colors.info}
        icon={PackageCheck}
        text={strings.download.ready}
      />
    );
  }
  return (
    <>
      {(!failure || receivedBytes > 0) && <ByteProgress download={download} />}
      {failure && (
        <Banner
          icon={TriangleAlert}
          message={describeFailure(failure)}
          style={styles.failure}
          tone="error"
        />
      )}
    </>
  );
}
