import {PageLayer} from 'components/PageView/PageLayer';
import {useViewer} from './useViewer';

/** A PageLayer over the open page. */
export function ViewerLayer(props) {
  const {layout, viewport} = useViewer();
  return <PageLayer layout={layout} viewport={viewport} {...props} />;
}
