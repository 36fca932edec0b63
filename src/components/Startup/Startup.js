import DatabaseZap from 'lucide-react-native/icons/database-zap';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Logo from 'assets/logo.svg';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import strings from 'localization/strings';
import {selectWorkspace, workspaceRequested} from 'store/workspace/slice';
import styles from './styles';

/** Continues the launch screen while the workspace opens, and explains a failure to open it. */
export function Startup() {
  const dispatch = useDispatch();
  const {id, userId, status} = useSelector(selectWorkspace);

  if (status === 'failed' || status === 'newerVersion') {
    return (
      <View style={styles.failure}>
        <EmptyState
          icon={DatabaseZap}
          isError
          isLarge
          message={
            status === 'failed'
              ? strings.app.openFailed
              : strings.app.newerDatabase
          }
          title={strings.app.openFailedTitle}>
          <Button
            label={strings.common.tryAgain}
            onPress={() => dispatch(workspaceRequested({id, userId}))}
            variant="accent"
          />
        </EmptyState>
      </View>
    );
  }
  return (
    <View
      accessible
      aria-label={strings.app.starting}
      role="progressbar"
      style={styles.launchScreen}>
      <Logo height={96} width={96} />
    </View>
  );
}
