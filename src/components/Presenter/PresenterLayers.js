import {useSelector} from 'react-redux';
import {useViewer} from 'components/Viewer/useViewer';
import {getPageKey} from 'domain/markup/content';
import {
  selectIsDisplayLoading,
  selectIsFollowingViewer,
} from 'store/presentation/selectors';
import {CallOutTool} from './CallOutTool';
import {DisplayOutline} from './DisplayOutline';
import {PointerTool} from './PointerTool';
import {useViewerPrefetch} from './usePrefetch';

/** The presenter's layers over the Viewer's page. */
export function PresenterLayers() {
  const {exhibit, page, viewSize} = useViewer();
  const isShown = useSelector(
    state => selectIsFollowingViewer(state) && !selectIsDisplayLoading(state),
  );
  const {id: exhibitId, documentSha256} = exhibit;
  const pageKey = getPageKey({exhibitId, documentSha256, page});
  useViewerPrefetch(viewSize);
  return (
    <>
      {isShown && <DisplayOutline pageKey={pageKey} />}
      <CallOutTool />
      <PointerTool pageKey={pageKey} />
    </>
  );
}
