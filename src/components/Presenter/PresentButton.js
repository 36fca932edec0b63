import MonitorUp from 'lucide-react-native/icons/monitor-up';
import Square from 'lucide-react-native/icons/square';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import strings from 'localization/strings';
import {selectPresentationMode} from 'store/presentation/selectors';
import {presentationStopped, presentRequested} from 'store/presentation/slice';

export function PresentButton() {
  const dispatch = useDispatch();
  return useSelector(selectPresentationMode) === 'off' ? (
    <Button
      icon={MonitorUp}
      label={strings.presenter.present}
      onPress={() => dispatch(presentRequested())}
      variant="accent"
    />
  ) : (
    <Button
      aria-label={strings.presenter.stopPresenting}
      icon={Square}
      label={strings.presenter.stop}
      onPress={() => dispatch(presentationStopped())}
      variant="navy"
    />
  );
}
