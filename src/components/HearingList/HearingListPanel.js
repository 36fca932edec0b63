import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {Panel} from 'components/Panel/Panel';
import strings from 'localization/strings';
import {stopAddRequested} from 'store/hearingList/actions';
import {selectActiveList, selectListsStatus} from 'store/hearingList/selectors';
import {listsReloadRequested} from 'store/hearingList/slice';
import {selectLocation} from 'store/viewer/selectors';
import {ListMenu} from './ListMenu';
import {StopList} from './StopList';

export function HearingListPanel() {
  const dispatch = useDispatch();
  const status = useSelector(selectListsStatus);
  const list = useSelector(selectActiveList);
  const hasOpenPage = useSelector(state => selectLocation(state) !== null);
  const text = strings.hearingList;

  if (status !== 'ready') {
    return (
      <Panel title={text.defaultName}>
        {status === 'loading' ? (
          <LoadingState message={text.loading} />
        ) : (
          <EmptyState icon={ListOrdered} isError message={text.loadFailed}>
            <Button
              label={strings.common.tryAgain}
              onPress={() => dispatch(listsReloadRequested())}
            />
          </EmptyState>
        )}
      </Panel>
    );
  }
  return (
    <Panel
      action={<ListMenu activeList={list} />}
      footer={
        <Button
          icon={Plus}
          isDisabled={!hasOpenPage}
          label={text.addPage}
          onPress={() => dispatch(stopAddRequested())}
        />
      }
      summary={list.stops.length > 0 && text.stopCount(list.stops.length)}
      title={list.name}>
      {list.stops.length === 0 ? (
        <EmptyState
          icon={ListOrdered}
          message={text.empty}
          title={text.emptyTitle}
        />
      ) : (
        <StopList key={list.id} stops={list.stops} />
      )}
    </Panel>
  );
}
