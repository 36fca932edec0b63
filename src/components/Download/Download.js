import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {SignInNeededBanner} from 'components/Account/SignInNeededBanner';
import {HomeLayout} from 'components/HomeLayout/HomeLayout';
import {SettingsCard, SettingsRow} from 'components/Settings/SettingsCard';
import {useServerQuery} from 'hooks/useServerQuery';
import {ApiErrorCode} from 'http/apiError';
import {describeApiError} from 'localization/describeApiError';
import {formatByteSize} from 'localization/format';
import strings from 'localization/strings';

function ServerMatters() {
  const {data, error, isLoading, refetch} = useServerQuery('listMatters');
  if (isLoading) {
    return <LoadingState message={strings.matters.loading} />;
  }
  if (!data) {
    return (
      <EmptyState
        icon={CloudOff}
        isError
        message={describeApiError(error ?? {code: ApiErrorCode.NETWORK})}>
        <Button label={strings.common.tryAgain} onPress={() => refetch()} />
      </EmptyState>
    );
  }
  if (data.matters.length === 0) {
    return (
      <EmptyState
        icon={CloudDownload}
        message={strings.account.noServerMatters}
      />
    );
  }
  return data.matters.map(matter => (
    <SettingsCard key={matter.id} label={matter.title}>
      <SettingsRow
        description={formatByteSize(matter.sizeBytes)}
        icon={CloudDownload}
        title={matter.title}
      />
    </SettingsCard>
  ));
}

export function Download() {
  return (
    <HomeLayout title={strings.app.download}>
      <SignInNeededBanner />
      <ServerMatters />
    </HomeLayout>
  );
}
