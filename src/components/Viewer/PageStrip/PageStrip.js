import {useEffect, useMemo, useRef, useState} from 'react';
import {FlatList} from 'react-native';
import strings from 'localization/strings';
import styles, {ITEM_WIDTH, STRIP_PADDING} from './styles';
import {Thumbnail} from './Thumbnail';

function getItemLayout(_, index) {
  return {
    index,
    length: ITEM_WIDTH,
    offset: STRIP_PADDING + index * ITEM_WIDTH,
  };
}

export function PageStrip({exhibit, page}) {
  const listRef = useRef(null);
  const scrollOffset = useRef(0);
  const [width, setWidth] = useState(0);
  const pages = useMemo(
    () => Array.from({length: exhibit.pageCount}, (_, index) => index + 1),
    [exhibit.pageCount],
  );

  // Centres the open page only if it is out of view, so a tapped thumbnail stays under the finger.
  useEffect(() => {
    const {offset} = getItemLayout(null, page - 1);
    const visibleOffset = offset - scrollOffset.current;
    if (
      width > 0 &&
      (visibleOffset < 0 || visibleOffset + ITEM_WIDTH > width)
    ) {
      listRef.current.scrollToOffset({
        offset: Math.max(0, offset - (width - ITEM_WIDTH) / 2),
        animated: false,
      });
    }
  }, [page, width]);

  return (
    <FlatList
      aria-label={strings.viewer.pages}
      contentContainerStyle={styles.content}
      data={pages}
      extraData={page}
      getItemLayout={getItemLayout}
      horizontal
      initialNumToRender={1}
      keyboardShouldPersistTaps="handled"
      keyExtractor={String}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.x;
      }}
      ref={listRef}
      renderItem={({item}) => (
        <Thumbnail exhibit={exhibit} isOpen={item === page} page={item} />
      )}
      role="navigation"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      windowSize={2}
    />
  );
}
