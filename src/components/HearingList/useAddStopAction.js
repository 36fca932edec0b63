import ListPlus from 'lucide-react-native/icons/list-plus';
import {useDispatch} from 'react-redux';
import strings from 'localization/strings';
import {stopAddRequested} from 'store/hearingList/actions';

export function useAddStopAction() {
  const dispatch = useDispatch();
  return {
    label: strings.hearingList.addToList,
    icon: ListPlus,
    onPress: () => dispatch(stopAddRequested()),
  };
}
