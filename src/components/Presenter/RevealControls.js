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

/** These controls appear where "Show this page" was, so its double tap must not reach them. */
function useIsDoubleTapPossible() {
  const [isPossible, setIsPossible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsPossible(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return isPossible;
}

/** One tap reveals the presenter's own hidden markings. Colleagues' markings take a separate choice. */
export function RevealControls() {
  const dispatch = useDispatch();
  const {own, colleagues} = useSelector(selectMarkupGroups);
  const hasRevealed = useSelector(
    state => selectPresentation(state).revealedKeys.length > 0,
  );
  const isDoubleTapPossible = useIsDoubleTapPossible();
  const text = strings.presenter;
  return (
    <>
      {own.length > 0 && (
        <BarButton
          accessibilityHint={text.revealOwn(own.length)}
          icon={EyeOff}
          isDisabled={isDoubleTapPossible}
          label={text.hiddenMarkings(own.length)}
          onPress={() => dispatch(revealRequested('own'))}
        />
      )}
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
