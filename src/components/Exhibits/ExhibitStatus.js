import {Text} from 'common/Text/Text';
import strings from 'localization/strings';
import {colors} from 'theme/colors';

/** Names an exhibit that is not part of the current bundle. */
export function ExhibitStatus({exhibit: {isWithdrawn, isAddedOnTablet}}) {
  return (
    (isWithdrawn || isAddedOnTablet) && (
      <Text color={colors.warning} variant="caption" weight="medium">
        {isWithdrawn ? strings.viewer.withdrawn : strings.viewer.addedOnTablet}
      </Text>
    )
  );
}
