import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shrink from 'lucide-react-native/icons/shrink';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/IconButton/IconButton';
import {MenuButton} from 'common/Menu/MenuButton';
import {useRemoveDocumentAction} from 'components/AddDocuments/useRemoveDocumentAction';
import {
  useCopyCitationAction,
  useRecognizeCitationsAction,
} from 'components/Citations/useCitationActions';
import {useAddStopAction} from 'components/HearingList/useAddStopAction';
import {useNoteAction} from 'components/Notes/useNoteAction';
import {useShownTodayAction} from 'components/Presenter/ShownTodaySheet';
import {useShareAction} from 'components/SharePage/useShareAction';
import strings from 'localization/strings';
import {selectRegion} from 'store/viewer/selectors';
import {regionChanged, rotationRequested} from 'store/viewer/slice';
import styles from './styles';

function usePageActions() {
  const dispatch = useDispatch();
  const isZoomed = useSelector(state => selectRegion(state) !== null);
  return [
    {
      label: strings.viewer.rotate,
      icon: RotateCw,
      onPress: () => dispatch(rotationRequested()),
    },
    isZoomed && {
      label: strings.viewer.resetZoom,
      icon: Shrink,
      onPress: () => dispatch(regionChanged(null)),
    },
  ];
}

/** Each action is a MenuItem, or falsy where it does not apply. */
export function ViewerActions({isCollapsed}) {
  const buttonActions = [
    useNoteAction(),
    useCopyCitationAction(),
    useAddStopAction(),
    useShareAction(),
  ].filter(Boolean);
  const menuActions = [
    ...usePageActions(),
    useRecognizeCitationsAction(),
    useShownTodayAction(),
    useRemoveDocumentAction(),
  ];
  return (
    <View style={styles.actions}>
      {!isCollapsed &&
        buttonActions.map(({label, icon, onPress, isDisabled}) => (
          <IconButton
            icon={icon}
            isDisabled={isDisabled}
            key={label}
            label={label}
            onPress={onPress}
          />
        ))}
      <MenuButton
        items={isCollapsed ? [...buttonActions, ...menuActions] : menuActions}
        label={strings.viewer.moreActions}
      />
    </View>
  );
}
