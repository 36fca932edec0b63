import FileClock from 'lucide-react-native/icons/file-clock';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {Banner} from 'common/Banner/Banner';
import strings from 'localization/strings';
import {selectEarlierPages} from 'store/markup/selectors';

import {EarlierMarkupsDialog} from './EarlierMarkupsDialog';

function EarlierMarkupsReview({earlierPages}) {
  const [reviewIndex, setReviewIndex] = useState(null);
  const markupCount = earlierPages.reduce(
    (count, {markups}) => count + markups.length,
    0,
  );
  // A decision removes its page from the list, so the same index then names the next page.
  const index = reviewIndex % earlierPages.length;
  const earlierPage = earlierPages[index];

  return (
    <>
      <Banner
        actionLabel={strings.markup.earlier.review}
        icon={FileClock}
        isEdgeToEdge
        message={strings.markup.earlier.banner(markupCount)}
        onAction={() => setReviewIndex(0)}
        tone="warning"
      />
      {reviewIndex !== null && (
        <EarlierMarkupsDialog
          earlierPage={earlierPage}
          key={`${earlierPage.version.documentSha256}/${earlierPage.page}`}
          onClose={() => setReviewIndex(null)}
          onNext={
            earlierPages.length > 1 ? () => setReviewIndex(index + 1) : null
          }
          position={strings.markup.earlier.position(
            index + 1,
            earlierPages.length,
          )}
        />
      )}
    </>
  );
}

/** Flags the open exhibit's markings that were made on a document that has since been replaced. */
export function EarlierMarkupsBanner() {
  const earlierPages = useSelector(selectEarlierPages);
  return (
    earlierPages.length > 0 && (
      <EarlierMarkupsReview
        earlierPages={earlierPages}
        key={earlierPages[0].version.exhibitId}
      />
    )
  );
}
