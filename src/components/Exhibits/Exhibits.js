import Files from 'lucide-react-native/icons/files';
import ListFilter from 'lucide-react-native/icons/list-filter';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {FilterField} from 'common/FilterField/FilterField';
import {AddDocumentsButton} from 'components/AddDocuments/AddDocumentsButton';
import {Panel} from 'components/Panel/Panel';
import {PanelList} from 'components/Panel/PanelList';
import {
  filterExhibits,
  matchesPartyFilter,
  PartyFilter,
} from 'domain/exhibitFilter';
import {formatNumber} from 'localization/format';
import strings from 'localization/strings';
import {selectExhibits} from 'store/matter/selectors';
import {selectLocation} from 'store/viewer/selectors';
import {ExhibitRow} from './ExhibitRow';
import {PartyFilterChips} from './PartyFilterChips';
import styles from './styles';

const renderRow = ({item}) => <ExhibitRow exhibit={item} />;
const getRowKey = exhibit => exhibit.id;
const OVERSCAN_HEIGHT = 200;
const MAX_RECYCLED_ROWS = 12;

/** Keeps the open exhibit's row in view. */
function ExhibitList({exhibits}) {
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const openId = useSelector(state => selectLocation(state)?.exhibitId);

  useEffect(() => {
    if (!isLoaded) {
      return;
    }
    const list = listRef.current;
    const index = exhibits.findIndex(({id}) => id === openId);
    const {startIndex, endIndex} = list.computeVisibleIndices();
    if (index >= 0 && (index < startIndex || index > endIndex)) {
      list.scrollToIndex({index, viewPosition: 0.5});
    }
  }, [exhibits, openId, isLoaded]);

  return (
    <PanelList
      contentContainerStyle={styles.list}
      data={exhibits}
      drawDistance={OVERSCAN_HEIGHT}
      keyExtractor={getRowKey}
      maxItemsInRecyclePool={MAX_RECYCLED_ROWS}
      onLoad={() => setIsLoaded(true)}
      ref={listRef}
      renderItem={renderRow}
      testID="exhibit-list"
    />
  );
}

function NoMatch({onClear}) {
  const {noMatch, noMatchTitle, clearFilter} = strings.viewer.exhibits;
  return (
    <EmptyState icon={ListFilter} message={noMatch} title={noMatchTitle}>
      <Button label={clearFilter} onPress={onClear} />
    </EmptyState>
  );
}

export function Exhibits() {
  const exhibits = useSelector(selectExhibits);
  const [query, setQuery] = useState('');
  const [partyFilter, setPartyFilter] = useState(PartyFilter.ALL);
  const matches = useMemo(
    () =>
      filterExhibits(exhibits, query).filter(exhibit =>
        matchesPartyFilter(exhibit, partyFilter),
      ),
    [exhibits, query, partyFilter],
  );
  const clearFilters = () => {
    setQuery('');
    setPartyFilter(PartyFilter.ALL);
  };

  return (
    <Panel
      action={<AddDocumentsButton />}
      controls={
        <>
          <FilterField
            label={strings.viewer.exhibits.filter}
            onChangeText={setQuery}
            value={query}
          />
          <PartyFilterChips onChange={setPartyFilter} value={partyFilter} />
        </>
      }
      summary={
        matches.length === exhibits.length
          ? formatNumber(exhibits.length)
          : strings.viewer.exhibits.filteredCount(
              matches.length,
              exhibits.length,
            )
      }
      title={strings.matter.tabs.exhibits}>
      {matches.length > 0 && (
        <ExhibitList exhibits={matches} key={`${partyFilter}/${query}`} />
      )}
      {matches.length === 0 && exhibits.length > 0 && (
        <NoMatch onClear={clearFilters} />
      )}
      {exhibits.length === 0 && (
        <EmptyState icon={Files} message={strings.viewer.empty} />
      )}
    </Panel>
  );
}
