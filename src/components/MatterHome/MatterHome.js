import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Files from 'lucide-react-native/icons/files';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import LogOut from 'lucide-react-native/icons/log-out';
import SearchIcon from 'lucide-react-native/icons/search';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useState} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Backdrop} from 'common/Backdrop/Backdrop';
import {Rail} from 'common/Rail/Rail';
import {RailItem} from 'common/Rail/RailItem';
import {Chronology} from 'components/Chronology/Chronology';
import {ClockRailItem} from 'components/Clock/ClockRailItem';
import {DisplayChannelProvider} from 'components/Display/DisplayChannel';
import {Exhibits} from 'components/Exhibits/Exhibits';
import {HearingListPanel} from 'components/HearingList/HearingListPanel';
import {Notes} from 'components/Notes/Notes';
import {DisplayOutput} from 'components/Presenter/DisplayOutput';
import {Search} from 'components/Search/Search';
import {Viewer} from 'components/Viewer/Viewer';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {
  panelClosed,
  selectActiveTab,
  selectIsPanelOpen,
  tabOpened,
} from 'store/layout/slice';
import {selectMatterId} from 'store/matter/selectors';
import {selectPresentationMode} from 'store/presentation/selectors';
import {selectIsGuest} from 'store/workspace/slice';
import {HardwareControls} from './HardwareControls';
import styles from './styles';
import {useLeaveMatter} from './useLeaveMatter';

/** Rail order: exhibits, hearingList, chronology, search, notes. Each is `{name, icon, panel}`. */
const TABS = [
  {name: 'exhibits', icon: Files, panel: Exhibits},
  {name: 'hearingList', icon: ListOrdered, panel: HearingListPanel},
  {name: 'chronology', icon: CalendarDays, panel: Chronology},
  {name: 'search', icon: SearchIcon, panel: Search},
  {name: 'notes', icon: StickyNote, panel: Notes},
];

function MatterRail() {
  const dispatch = useDispatch();
  const activeTab = useSelector(selectActiveTab);
  const isPanelOpen = useSelector(selectIsPanelOpen);
  const isGuest = useSelector(selectIsGuest);
  const leaveMatter = useLeaveMatter();
  return (
    <Rail
      footer={
        <>
          <ClockRailItem />
          <RailItem
            icon={isGuest ? LogOut : LayoutGrid}
            label={
              isGuest ? strings.matter.leaveSample : strings.matter.matters
            }
            onPress={leaveMatter}
          />
        </>
      }>
      {TABS.map(({name, icon}) => {
        const isActive = isPanelOpen && name === activeTab;
        return (
          <RailItem
            icon={icon}
            isActive={isActive}
            key={name}
            label={strings.matter.tabs[name]}
            onPress={() => dispatch(isActive ? panelClosed() : tabOpened(name))}
          />
        );
      })}
    </Rail>
  );
}

function MatterPanes() {
  const dispatch = useDispatch();
  const {isCompact} = useWindowLayout();
  const activeTab = useSelector(selectActiveTab);
  const isPanelOpen = useSelector(selectIsPanelOpen);
  const isPresenting = useSelector(selectPresentationMode) !== 'off';
  const [headerHeight, setHeaderHeight] = useState(0);
  // During a presentation, an overlaid panel leaves the presenter's bar readable and in reach.
  const overlayPosition = {top: isPresenting ? headerHeight : 0};
  const ActivePanel = TABS.find(tab => tab.name === activeTab)?.panel;
  return (
    <View style={styles.panes}>
      <HardwareControls />
      <DisplayChannelProvider>
        <Viewer
          onHeaderLayout={event =>
            setHeaderHeight(event.nativeEvent.layout.height)
          }
        />
        <DisplayOutput />
      </DisplayChannelProvider>
      {isPanelOpen && isCompact && (
        <Backdrop
          onDismiss={() => dispatch(panelClosed())}
          style={[styles.backdrop, overlayPosition]}
        />
      )}
      {isPanelOpen && ActivePanel && (
        <View
          style={[
            styles.panel,
            isCompact && [styles.overlaidPanel, overlayPosition],
          ]}>
          <ActivePanel />
        </View>
      )}
    </View>
  );
}

export function MatterHome() {
  const matterId = useSelector(selectMatterId);
  return (
    <View style={styles.screen}>
      <MatterRail />
      <SafeAreaView edges={['top', 'right', 'bottom']} style={styles.content}>
        {matterId && <MatterPanes key={matterId} />}
      </SafeAreaView>
    </View>
  );
}
