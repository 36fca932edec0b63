import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import FileInput from 'lucide-react-native/icons/file-input';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {IconButton} from 'common/IconButton/IconButton';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {SignInNeededBanner} from 'components/Account/SignInNeededBanner';
import {ReadyDownloadBanners} from 'components/Download/ReadyDownloadBanners';
import {HomeLayout} from 'components/HomeLayout/HomeLayout';
import {LicenceBanner} from 'components/Licence/LicenceBanner';
import {UnsavedWorkBanner} from 'components/Markup/UnsavedWorkBanner';
import {useReturnOnLink} from 'hooks/useReturnOnLink';
import {useWindowLayout} from 'hooks/useWindowLayout';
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
import styles from './styles';

/** Returns the props of the two buttons that bring a matter onto the tablet. */
function useAddMatterButtons() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return {
    downloadButton: {
      icon: CloudDownload,
      label: strings.matters.download,
      onPress: () => navigation.navigate(Routes.DOWNLOAD),
      variant: 'outline',
    },
    importButton: {
      icon: FileInput,
      label: strings.matters.importBundle,
      onPress: () => dispatch(bundlePickRequested()),
      variant: 'accent',
    },
  };
}

function HeaderActions() {
  const {isCompact, isNarrow} = useWindowLayout();
  const {downloadButton, importButton} = useAddMatterButtons();
  const DownloadButton = isCompact ? IconButton : Button;
  const ImportButton = isNarrow ? IconButton : Button;
  return (
    <>
      <DownloadButton {...downloadButton} />
      <ImportButton {...importButton} />
    </>
  );
}

function NoMatters() {
  const dispatch = useDispatch();
  const isImportingSample = useSelector(selectIsImportingSample);
  const {downloadButton, importButton} = useAddMatterButtons();
  return (
    <EmptyState
      icon={FileInput}
      isLarge
      message={strings.matters.empty}
      title={strings.matters.emptyTitle}>
      <View style={styles.emptyActions}>
        <Button {...importButton} />
        <Button {...downloadButton} />
        <Button
          icon={BookOpen}
          isLoading={isImportingSample}
          label={strings.matters.trySample}
          onPress={() => dispatch(sampleOpenRequested())}
          variant="plain"
        />
      </View>
    </EmptyState>
  );
}

function MattersContent({matters, status}) {
  const dispatch = useDispatch();
  if (status === 'loading') {
    return <LoadingState message={strings.matters.loading} />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={DatabaseZap}
        isError
        isLarge
        message={strings.matters.loadFailed}
        title={strings.matters.loadFailedTitle}>
        <Button
          label={strings.common.tryAgain}
          onPress={() => dispatch(mattersRefreshRequested())}
        />
      </EmptyState>
    );
  }
  return matters.length > 0 ? <MatterGrid matters={matters} /> : <NoMatters />;
}

export function Matters() {
  useReturnOnLink();
  const matters = useSelector(selectMatters);
  const status = useSelector(selectMattersStatus);
  const hasCards = status === 'ready' && matters.length > 0;
  return (
    <HomeLayout
      actions={(hasCards || status === 'failed') && <HeaderActions />}
      subtitle={
        hasCards
          ? strings.matters.summary(matters.length)
          : strings.matters.subtitle
      }
      title={strings.matter.matters}>
      <UnsavedWorkBanner />
      <SignInNeededBanner />
      <LicenceBanner />
      <ReadyDownloadBanners />
      <MattersContent matters={matters} status={status} />
    </HomeLayout>
  );
}
