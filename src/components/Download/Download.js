import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {SignInNeededBanner} from 'components/Account/SignInNeededBanner';
import {HomeLayout} from 'components/HomeLayout/HomeLayout';
import {useServerQuery} from 'hooks/useServerQuery';
import {describeApiError} from 'localization/describeApiError';
import strings from 'localization/strings';
import {Routes} from 'navigation/routes';
import {selectNeedsSignIn} from 'store/account/selectors';
import {accountDialogOpened} from 'store/account/slice';
import {selectIsOnline} from 'store/device/slice';
import {selectDownloads} from 'store/download/slice';
import {ServerMatterCard} from './ServerMatterCard';
import styles from './styles';

/** Adds the unfinished downloads that the list lacks, as when the tablet started offline. */
function mergeListings(listedMatters, downloads) {
  const unlistedMatters = downloads
    .map(download => download.serverMatter)
    .filter(({id}) => !listedMatters.some(matter => matter.id === id));
  return [...listedMatters, ...unlistedMatters];
}

function EmptyList({query}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const needsSignIn = useSelector(selectNeedsSignIn);
  const isOnline = useSelector(selectIsOnline);
  const mattersButton = (
    <Button
      label={strings.download.showMatters}
      onPress={() => navigation.popTo(Routes.MATTERS)}
    />
  );
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        isLarge
        message={strings.download.offline}
        title={strings.download.offlineTitle}>
        {mattersButton}
      </EmptyState>
    );
  }
  if (needsSignIn) {
    return (
      <EmptyState
        icon={LogIn}
        isLarge
        message={strings.account.signInNeeded}
        title={strings.download.signInTitle}>
        <Button
          label={strings.account.signInAgain}
          onPress={() => dispatch(accountDialogOpened('signInAgain'))}
          variant="accent"
        />
      </EmptyState>
    );
  }
  if (query.isPending) {
    return <LoadingState message={strings.download.loading} />;
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CloudAlert}
        isError
        isLarge
        message={describeApiError(query.error)}
        title={strings.download.listFailedTitle}>
        <Button
          label={strings.common.tryAgain}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CloudDownload}
      isLarge
      message={strings.download.empty}
      title={strings.download.emptyTitle}>
      {mattersButton}
    </EmptyState>
  );
}

function ConnectionBanner({error}) {
  const isOnline = useSelector(selectIsOnline);
  const needsSignIn = useSelector(selectNeedsSignIn);
  if (!isOnline) {
    return (
      <Banner
        icon={CloudOff}
        message={strings.download.offline}
        tone="warning"
      />
    );
  }
  if (needsSignIn) {
    return <SignInNeededBanner />;
  }
  return (
    error && (
      <Banner
        icon={CloudAlert}
        message={describeApiError(error)}
        tone="error"
      />
    )
  );
}

export function Download() {
  const query = useServerQuery('listMatters');
  const downloads = useSelector(selectDownloads);
  const listedMatters = query.data?.matters ?? [];
  const serverMatters = mergeListings(listedMatters, downloads);
  return (
    <HomeLayout
      actions={
        <Button
          icon={RefreshCw}
          isDisabled={!query.isEnabled}
          isLoading={query.isFetching}
          label={strings.download.refresh}
          onPress={() => query.refetch()}
        />
      }
      subtitle={
        listedMatters.length > 0
          ? strings.download.summary(listedMatters.length)
          : strings.download.subtitle
      }
      title={strings.app.download}>
      {serverMatters.length === 0 ? (
        <EmptyList query={query} />
      ) : (
        <>
          <ConnectionBanner error={query.error} />
          <View role="list" style={styles.list}>
            {serverMatters.map(serverMatter => (
              <ServerMatterCard
                canDownload={query.isEnabled}
                key={serverMatter.id}
                serverMatter={serverMatter}
              />
            ))}
          </View>
        </>
      )}
    </HomeLayout>
  );
}
