import SearchIcon from 'lucide-react-native/icons/search';
import {useEffect, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {TextField} from 'common/TextField/TextField';
import {PartyFilterChips} from 'components/Exhibits/PartyFilterChips';
import {OcrStatus} from 'components/Ocr/OcrStatus';
import {Panel} from 'components/Panel/Panel';
import strings from 'localization/strings';
import {
  partyFilterChanged,
  queryChanged,
  searchFieldFocused,
  selectSearch,
} from 'store/search/slice';
import {SearchResults} from './SearchResults';

const MAX_QUERY_LENGTH = 500;

function SearchField() {
  const dispatch = useDispatch();
  const inputRef = useRef(null);
  const {query, isFocusRequested} = useSelector(selectSearch);

  useEffect(() => {
    if (isFocusRequested) {
      inputRef.current.focus();
      dispatch(searchFieldFocused());
    }
  }, [dispatch, isFocusRequested]);

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      icon={SearchIcon}
      isClearable
      isLabelHidden
      label={strings.search.field}
      maxLength={MAX_QUERY_LENGTH}
      onChangeText={text => dispatch(queryChanged(text))}
      placeholder={strings.search.field}
      ref={inputRef}
      returnKeyType="search"
      selectTextOnFocus
      value={query}
    />
  );
}

export function Search() {
  const dispatch = useDispatch();
  const {partyFilter, status, totalCount} = useSelector(selectSearch);
  const hasCount = totalCount !== null && status !== 'failed';
  return (
    <Panel
      controls={
        <>
          <SearchField />
          <PartyFilterChips
            onChange={value => dispatch(partyFilterChanged(value))}
            value={partyFilter}
          />
          <OcrStatus />
        </>
      }
      summary={hasCount ? strings.search.resultCount(totalCount) : null}
      title={strings.matter.tabs.search}>
      <SearchResults />
    </Panel>
  );
}
