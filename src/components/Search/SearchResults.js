import SearchIcon from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {PanelList} from 'components/Panel/PanelList';
import {PartyFilter} from 'domain/exhibitFilter';
import strings from 'localization/strings';
import {selectMatterId} from 'store/matter/selectors';
import {selectOcrCounts} from 'store/ocr/slice';
import {
  moreResultsRequested,
  partyFilterChanged,
  searchRefreshRequested,
  selectSearch,
} from 'store/search/slice';
import {ResultRow} from './ResultRow';
import styles from './styles';

const renderRow = ({item}) => <ResultRow result={item} />;
const getRowKey = result => result.key;

function NoResults({partyFilter}) {
  const dispatch = useDispatch();
  const hasUnreadPages = useSelector(state => {
    const {pending, cleared} = selectOcrCounts(state, selectMatterId(state));
    return pending + cleared > 0;
  });
  const {noResults, noResultsYet, noFilteredResults} = strings.search;
  const isFiltered = partyFilter !== PartyFilter.ALL;
  const message = hasUnreadPages ? noResultsYet : noResults;
  return (
    <EmptyState
      icon={SearchX}
      message={isFiltered ? noFilteredResults : message}
      title={strings.search.noResultsTitle}>
      {isFiltered && (
        <Button
          label={strings.search.searchAll}
          onPress={() => dispatch(partyFilterChanged(PartyFilter.ALL))}
        />
      )}
    </EmptyState>
  );
}

function SearchFailure() {
  const dispatch = useDispatch();
  return (
    <EmptyState
      icon={TriangleAlert}
      isError
      message={strings.search.failed}
      title={strings.search.failedTitle}>
      <Button
        label={strings.search.retry}
        onPress={() => dispatch(searchRefreshRequested())}
      />
    </EmptyState>
  );
}

export function SearchResults() {
  const dispatch = useDispatch();
  const {status, criteria, results, totalCount} = useSelector(selectSearch);
  if (status === 'idle') {
    const {intro, introTitle} = strings.search;
    return <EmptyState icon={SearchIcon} message={intro} title={introTitle} />;
  }
  if (status === 'failed') {
    return <SearchFailure />;
  }
  if (!criteria) {
    return <LoadingState message={strings.search.searching} />;
  }
  if (results.length === 0) {
    return <NoResults partyFilter={criteria.partyFilter} />;
  }
  return (
    <PanelList
      contentContainerStyle={styles.list}
      data={results}
      key={`${criteria.partyFilter}/${criteria.query}`}
      keyExtractor={getRowKey}
      onEndReached={() =>
        results.length < totalCount && dispatch(moreResultsRequested())
      }
      onEndReachedThreshold={1}
      renderItem={renderRow}
      testID="search-results"
    />
  );
}
