import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {ActivityIndicator, View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {ProgressBar} from 'common/ProgressBar/ProgressBar';
import {Text} from 'common/Text/Text';
import {formatByteSize, formatNumber} from 'localization/format';
import strings from 'localization/strings';
import {colors} from 'theme/colors';
import styles from './styles';

const text = strings.bundleImport;

const FORMAT_BY_STEP = {
  decrypt: formatByteSize,
  unpack: formatByteSize,
  verify: formatNumber,
  index: formatNumber,
};

function StepIcon({isActive, isDone}) {
  if (isActive) {
    return <ActivityIndicator aria-hidden color={colors.navy} size="small" />;
  }
  return isDone ? (
    <Icon color={colors.success} icon={CircleCheck} />
  ) : (
    <Icon color={colors.secondaryText} icon={Circle} />
  );
}

/** One step of long work. `progress` is `{completed, total}`, and is missing until the step starts. */
export function StepRow({step, progress, isActive}) {
  const isDone = Boolean(progress) && !isActive;
  const label = text.steps[step][isDone ? 'done' : 'active'];
  const format = FORMAT_BY_STEP[step];
  const {completed = 0, total = 0} = progress ?? {};
  return (
    <View style={styles.step}>
      <View style={styles.stepRow}>
        <StepIcon isActive={isActive} isDone={isDone} />
        <Text
          color={isActive || isDone ? colors.text : colors.secondaryText}
          style={styles.fill}
          weight={isActive || isDone ? 'medium' : 'regular'}>
          {label}
        </Text>
        {total > 0 && (
          <Text color={colors.secondaryText} variant="caption">
            {isDone
              ? text.steps[step].total(total)
              : text.progress(format(completed), format(total))}
          </Text>
        )}
      </View>
      {isActive && total > 0 && (
        <View style={styles.stepProgress}>
          <ProgressBar fraction={completed / total} label={label} />
        </View>
      )}
    </View>
  );
}

const isUnfinished = progress =>
  Boolean(progress) && progress.completed < progress.total;

/** Indexing runs beside unpacking and verification, so two steps can be active. */
export function ImportSteps({steps, currentStep}) {
  const activeStep = currentStep ?? 'read';
  const visibleSteps = [
    activeStep === 'read' && 'read',
    steps.decrypt && 'decrypt',
    'unpack',
    'verify',
    'index',
  ].filter(Boolean);
  return (
    <View style={styles.steps}>
      {visibleSteps.map(step => (
        <StepRow
          isActive={step === activeStep || isUnfinished(steps[step])}
          key={step}
          progress={steps[step]}
          step={step}
        />
      ))}
    </View>
  );
}
