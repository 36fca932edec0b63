import ListFilter from 'lucide-react-native/icons/list-filter';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from 'common/Button/Button';
import {ChipGroup} from 'common/ChipGroup/ChipGroup';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {FilterField} from 'common/FilterField/FilterField';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {Panel} from 'components/Panel/Panel';
import {PanelList} from 'components/Panel/PanelList';
import {listWorkItems} from 'domain/markup/workList';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {formatNumber} from 'localization/format';
import strings from 'localization/strings';
import {panelClosed, sheetOpened} from 'store/layout/slice';
import {selectMarkedPages} from 'store/markup/selectors';
import {selectExhibits} from 'store/matter/selectors';
import {
  notesReloadRequested,
  selectNotes,
  selectNotesStatus,
} from 'store/notes/slice';
import {selectUserId} from 'store/workspace/slice';

import styles from './styles';
import {WorkRow} from './WorkRow';

const NO_FILTERS = {query: '', filter: 'all'};

const renderRow = ({item}) => <WorkRow item={item} />;
const getRowKey = item => item.key;
const getRowType = item => item.type;

function NoWork() {
  const dispatch = useDispatch();
  const {isCompact} = useWindowLayout();

  const openNote = () => {
    dispatch(sheetOpened('note'));
    if (isCompact) {
      dispatch(panelClosed());
    }
  };

  return (
    <EmptyState
      icon={StickyNote}
      message={strings.notes.empty}
      title={strings.notes.emptyTitle}>
      <Button label={strings.notes.write} onPress={openNote} />
    </EmptyState>
  );
}

function WorkList({items, hasWork, onClearFilters}) {
  const dispatch = useDispatch();
  const status = useSelector(selectNotesStatus);

  if (status === 'loading') {
    return <LoadingState message={strings.notes.loading} />;
  }
  if (status === 'failed') {
    return (
      <EmptyState icon={StickyNote} isError message={strings.notes.loadFailed}>
        <Button
          label={strings.common.tryAgain}
          onPress={() => dispatch(notesReloadRequested())}
        />
      </EmptyState>
    );
  }
  if (!hasWork) {
    return <NoWork />;
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon={ListFilter}
        message={strings.notes.noMatch}
        title={strings.notes.noMatchTitle}>
        <Button
          label={strings.viewer.exhibits.clearFilter}
          onPress={onClearFilters}
        />
      </EmptyState>
    );
  }
  return (
    <PanelList
      contentContainerStyle={styles.list}
      data={items}
      getItemType={getRowType}
      keyExtractor={getRowKey}
      renderItem={renderRow}
    />
  );
}

function listFilterOptions(hasColleagueWork) {
  const values = [
    'all',
    'notes',
    'markings',
    ...(hasColleagueWork ? ['own', 'colleagues'] : []),
  ];
  return values.map(value => ({value, label: strings.notes.filters[value]}));
}

/** The rail tab that lists the matter's notes and marked pages. */
export function Notes() {
  const exhibits = useSelector(selectExhibits);
  const notes = useSelector(selectNotes);
  const markedPages = useSelector(selectMarkedPages);
  const userId = useSelector(selectUserId);
  const [filters, setFilters] = useState(NO_FILTERS);
  const items = useMemo(
    () => listWorkItems({exhibits, notes, markedPages, userId, ...filters}),
    [exhibits, notes, markedPages, userId, filters],
  );
  const records = [...notes, ...markedPages];
  const hasWork = records.length > 0;

  return (
    <Panel
      controls={
        hasWork && (
          <>
            <FilterField
              label={strings.notes.filter}
              onChangeText={query => setFilters({...filters, query})}
              value={filters.query}
            />
            <ChipGroup
              label={strings.notes.kindFilter}
              onChange={filter => setFilters({...filters, filter})}
              options={listFilterOptions(
                records.some(({authorId}) => authorId !== userId),
              )}
              value={filters.filter}
            />
          </>
        )
      }
      summary={
        hasWork &&
        formatNumber(items.filter(({type}) => type !== 'exhibit').length)
      }
      title={strings.matter.tabs.notes}>
      <WorkList
        hasWork={hasWork}
        items={items}
        key={`${filters.filter}/${filters.query}`}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
    </Panel>
  );
}
