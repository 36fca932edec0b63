import {useSelector} from 'react-redux';
import {CitationLinks} from 'components/Citations/CitationLinks';
import {CitedIn} from 'components/Citations/CitedIn';
import {RecognitionBar} from 'components/Citations/RecognitionBar';
import {ClockSheet} from 'components/Clock/ClockSheet';
import {StopNavigation} from 'components/HearingList/StopNavigation';
import {StopNoteDialog} from 'components/HearingList/StopNoteDialog';
import {ConnectDialog} from 'components/Presenter/ConnectDialog';
import {PresentButton} from 'components/Presenter/PresentButton';
import {PresenterBar} from 'components/Presenter/PresenterBar';
import {PresenterLayers} from 'components/Presenter/PresenterLayers';
import {ShownTodaySheet} from 'components/Presenter/ShownTodaySheet';
import {SearchHits} from 'components/Search/SearchHits';
import {selectOpenSheet} from 'store/layout/slice';

/**
 * Over the open page, in drawing order. They mount with the page, receive no touches, and may call
 * `useViewer`, `useTool` and `usePageTap`.
 */
export function ViewerPageLayers() {
  return (
    <>
      <CitationLinks />
      <SearchHits />
      <PresenterLayers />
    </>
  );
}

/** Floats at the top right of the canvas. */
export function ViewerToolbar() {
  return <></>;
}

/** Full-width bars and banners under the header. */
export function ViewerBars() {
  return (
    <>
      <PresenterBar />
      <RecognitionBar />
    </>
  );
}

/** The header's accent button. */
export function ViewerPrimaryAction() {
  return <PresentButton />;
}

/** Beside Back, at the right of the page strip. */
export function ViewerFooterActions() {
  return (
    <>
      <CitedIn />
      <StopNavigation />
    </>
  );
}

/** Bottom sheets and dialogs. */
export function ViewerSheets() {
  const openSheet = useSelector(selectOpenSheet);
  return (
    <>
      {openSheet === 'clock' && <ClockSheet />}
      {openSheet === 'shownToday' && <ShownTodaySheet />}
      <ConnectDialog />
      <StopNoteDialog />
    </>
  );
}

/** At the top right corner of a thumbnail. Props: `{exhibit, page}`. */
export function ViewerThumbnailMarker() {
  return <></>;
}

/** At the end of an exhibit's row. Props: `{exhibit}`. */
export function ViewerExhibitMarker() {
  return <></>;
}
