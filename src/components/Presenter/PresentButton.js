import MonitorUp from 'lucide-react-native/icons/monitor-up';
import Square from 'lucide-react-native/icons/square';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/IconButton/IconButton';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {selectPresentationMode} from 'store/presentation/selectors';
import {presentationStopped, presentRequested} from 'store/presentation/slice';

export function PresentButton() {
  const dispatch = useDispatch();
  const HeaderButton = useWindowLayout().isNarrow ? IconButton : Button;
  return useSelector(selectPresentationMode) === 'off' ? (
    <HeaderButton
      icon={MonitorUp}
      label={strings.presenter.present}
      onPress={() => dispatch(presentRequested())}
      variant="accent"
    />
  ) : (
    <HeaderButton
      aria-label={strings.presenter.stopPresenting}
      icon={Square}
      label={strings.presenter.stop}
      onPress={() => dispatch(presentationStopped())}
      variant="navy"
    />
  );
}
