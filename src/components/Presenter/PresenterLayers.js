import {useSelector} from 'react-redux';
import {useViewer} from 'components/Viewer/useViewer';
import {getPageKey} from 'domain/markup/content';
import {selectIsFollowingViewer} from 'store/presentation/selectors';
import {CallOutTool} from './CallOutTool';
import {DisplayOutline} from './DisplayOutline';
import {PointerTool} from './PointerTool';
import {useViewerPrefetch} from './usePrefetch';

/** The presenter's layers over the Viewer's page. */
export function PresenterLayers() {
  const {exhibit, page, viewSize} = useViewer();
  const isFollowing = useSelector(selectIsFollowingViewer);
  const {id: exhibitId, documentSha256} = exhibit;
  const pageKey = getPageKey({exhibitId, documentSha256, page});
  useViewerPrefetch(viewSize);
  return (
    <>
      {isFollowing && <DisplayOutline pageKey={pageKey} />}
      <CallOutTool />
      <PointerTool pageKey={pageKey} />
    </>
  );
}
