import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {MenuButton} from 'common/Menu/MenuButton';
import strings from 'localization/strings';
import {
  selectMarkupGroups,
  selectPresentation,
} from 'store/presentation/selectors';
import {markupsHidden, revealRequested} from 'store/presentation/slice';
import {BarButton} from './BarButton';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** It appears where "Show this page" was, so it is disabled for the rest of a double tap there. */
function RevealOwnButton({count}) {
  const dispatch = useDispatch();
  const [isDisabled, setIsDisabled] = useState(true);

  useEffect(() => {
    const timer = setTimeout(
      () => setIsDisabled(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <BarButton
      accessibilityHint={strings.presenter.revealOwn(count)}
      icon={EyeOff}
      isDisabled={isDisabled}
      label={strings.presenter.hiddenMarkings(count)}
      onPress={() => dispatch(revealRequested('own'))}
    />
  );
}

/** One tap reveals the presenter's own hidden markings. Colleagues' markings take a separate choice. */
export function RevealControls() {
  const dispatch = useDispatch();
  const {own, colleagues} = useSelector(selectMarkupGroups);
  const hasRevealed = useSelector(
    state => selectPresentation(state).revealedKeys.length > 0,
  );
  const text = strings.presenter;
  return (
    <>
      {own.length > 0 && <RevealOwnButton count={own.length} />}
      {hasRevealed && (
        <BarButton
          icon={Eye}
          label={text.hideAgain}
          onPress={() => dispatch(markupsHidden())}
        />
      )}
      {colleagues.length > 0 && (
        <MenuButton
          icon={Users}
          items={[
            {
              label: text.revealColleagues(colleagues.length),
              icon: Eye,
              onPress: () => dispatch(revealRequested('colleagues')),
            },
          ]}
          label={text.colleaguesMarkings}
          variant="onDark"
        />
      )}
    </>
  );
}
