import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectReceivedLinkCount} from 'store/externalLink/slice';

/** Closes the screens above the calling one when a citation link arrives. */
export function useReturnOnLink() {
  const navigation = useNavigation();
  const {name} = useRoute();
  const linkCount = useSelector(selectReceivedLinkCount);
  useEffect(() => {
    if (linkCount > 0 && !navigation.isFocused()) {
      navigation.popTo(name);
    }
  }, [linkCount, navigation, name]);
}
