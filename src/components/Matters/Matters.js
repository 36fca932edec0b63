import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import FileInput from 'lucide-react-native/icons/file-input';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {SignInNeededBanner} from 'components/Account/SignInNeededBanner';
import {ReadyDownloadBanners} from 'components/Download/ReadyDownloadBanners';
import {HomeLayout} from 'components/HomeLayout/HomeLayout';
import {LicenceBanner} from 'components/Licence/LicenceBanner';
import {UnsavedWorkBanner} from 'components/Markup/UnsavedWorkBanner';
import {useReturnOnLink} from 'hooks/useReturnOnLink';
import strings from 'localization/strings';
import {Routes} from 'navigation/routes';
import {
  bundlePickRequested,
  sampleOpenRequested,
  selectIsImportingSample,
} from 'store/bundleImport/slice';
import {
  mattersRefreshRequested,
  selectMatters,
  selectMattersStatus,
} from 'store/matters/slice';
import {MatterGrid} from './MatterGrid';

function HeaderActions() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <>
      <Button
        icon={CloudDownload}
        label={strings.matters.download}
        onPress={() => navigation.navigate(Routes.DOWNLOAD)}
      />
      <Button
        icon={FileInput}
        label={strings.matters.importBundle}
        onPress={() => dispatch(bundlePickRequested())}
        variant="accent"
      />
    </>
  );
}

function MattersContent({matters}) {
  const dispatch = useDispatch();
  const status = useSelector(selectMattersStatus);
  const isImportingSample = useSelector(selectIsImportingSample);

  if (status === 'loading') {
    return <LoadingState message={strings.matters.loading} />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={DatabaseZap}
        isError
        message={strings.matters.loadFailed}
        title={strings.matters.loadFailedTitle}>
        <Button
          label={strings.common.tryAgain}
          onPress={() => dispatch(mattersRefreshRequested())}
        />
      </EmptyState>
    );
  }
  if (matters.length === 0) {
    return (
      <EmptyState icon={FileInput} message={strings.matters.empty}>
        <Button
          isLoading={isImportingSample}
          label={strings.matters.trySample}
          onPress={() => dispatch(sampleOpenRequested())}
        />
      </EmptyState>
    );
  }
  return <MatterGrid matters={matters} />;
}

export function Matters() {
  useReturnOnLink();
  const matters = useSelector(selectMatters);
  return (
    <HomeLayout
      actions={<HeaderActions />}
      subtitle={matters.length > 0 && strings.matters.summary(matters.length)}
      title={strings.matter.matters}>
      <UnsavedWorkBanner />
      <SignInNeededBanner />
      <LicenceBanner />
      <ReadyDownloadBanners />
      <MattersContent matters={matters} />
    </HomeLayout>
  );
}
