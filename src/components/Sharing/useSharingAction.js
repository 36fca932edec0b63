import Users from 'lucide-react-native/icons/users';
import {useDispatch} from 'react-redux';
import strings from 'localization/strings';
import {sharingChangeRequested} from 'store/sync/slice';

/** Returns the menu item that turns the sharing of `matter` on or off, or null for the sample. */
export function useSharingAction(matter) {
  const dispatch = useDispatch();
  if (matter.source === 'sample') {
    return null;
  }
  const isEnabled = !matter.sharingEnabled;
  return {
    icon: Users,
    label: isEnabled ? strings.sharing.start : strings.sharing.stop,
    onPress: () =>
      dispatch(sharingChangeRequested({matterId: matter.id, isEnabled})),
  };
}
