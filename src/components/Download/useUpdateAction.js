import {useNavigation} from '@react-navigation/native';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import {useDispatch} from 'react-redux';
import {useServerQuery} from 'hooks/useServerQuery';
import strings from 'localization/strings';
import {Routes} from 'navigation/routes';
import {downloadRequested} from 'store/download/slice';

/**
 * Returns the menu item that downloads a newer revision of `matter`, or null if there is none.
 * A matter that has never used the server does not cause a request.
 */
export function useUpdateAction(matter) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {data} = useServerQuery('listMatters', {
    enabled: matter.source === 'server' || matter.sharingEnabled,
  });
  const update = data?.matters.find(
    ({id, revision}) => id === matter.id && revision > matter.revision,
  );
  if (!update) {
    return null;
  }
  return {
    icon: CircleArrowDown,
    label: strings.download.downloadUpdate,
    description: strings.download.details(update),
    onPress() {
      dispatch(downloadRequested(update));
      navigation.navigate(Routes.DOWNLOAD);
    },
  };
}
