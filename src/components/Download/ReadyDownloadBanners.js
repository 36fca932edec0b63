import PackageCheck from 'lucide-react-native/icons/package-check';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import strings from 'localization/strings';
import {downloadImportRequested, selectDownloads} from 'store/download/slice';

/** Offers each download that finished without being imported, as while a matter was open. */
export function ReadyDownloadBanners() {
  const dispatch = useDispatch();
  return useSelector(selectDownloads)
    .filter(download => download.status === 'ready')
    .map(({serverMatter: {id, title}}) => (
      <Banner
        actionLabel={strings.download.import}
        icon={PackageCheck}
        key={id}
        message={strings.download.readyBanner(title)}
        onAction={() => dispatch(downloadImportRequested(id))}
        tone="info"
      />
    ));
}
