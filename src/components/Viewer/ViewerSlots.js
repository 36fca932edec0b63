import {useSelector} from 'react-redux';
import {CitationLinks} from 'components/Citations/CitationLinks';
import {RecognitionBar} from 'components/Citations/RecognitionBar';
import {EarlierMarkupsBanner} from 'components/EarlierMarkups/EarlierMarkupsBanner';
import {StopNoteDialog} from 'components/HearingList/StopNoteDialog';
import {PageMarkups} from 'components/Markup/PageMarkups';
import {UnsavedWorkBanner} from 'components/Markup/UnsavedWorkBanner';
import {ExhibitWorkMarker, PageWorkMarker} from 'components/Markup/WorkMarkers';
import {MarkupToolbar} from 'components/MarkupToolbar/MarkupToolbar';
import {NoteSheet} from 'components/Notes/NoteSheet';
import {ConnectDialog} from 'components/Presenter/ConnectDialog';
import {PresentButton} from 'components/Presenter/PresentButton';
import {PresenterBar} from 'components/Presenter/PresenterBar';
import {PresenterLayers} from 'components/Presenter/PresenterLayers';
import {ShownTodaySheet} from 'components/Presenter/ShownTodaySheet';
import {SearchHits} from 'components/Search/SearchHits';
import {SharePageDialog} from 'components/SharePage/SharePageDialog';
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
      <PageMarkups />
      <PresenterLayers />
    </>
  );
}

/** Floats at the top right of the canvas. */
export function ViewerToolbar() {
  return <MarkupToolbar />;
}

/** Full-width bars and banners under the header. */
export function ViewerBars() {
  return (
    <>
      <PresenterBar />
      <RecognitionBar />
      <UnsavedWorkBanner isEdgeToEdge />
      <EarlierMarkupsBanner />
    </>
  );
}

/** The header's accent button. */
export function ViewerPrimaryAction() {
  return <PresentButton />;
}

/** Bottom sheets and dialogs. */
export function ViewerSheets() {
  const openSheet = useSelector(selectOpenSheet);
  return (
    <>
      {openSheet === 'shownToday' && <ShownTodaySheet />}
      {openSheet === 'note' && <NoteSheet />}
      <SharePageDialog />
      <ConnectDialog />
      <StopNoteDialog />
    </>
  );
}

/** At the top right corner of a thumbnail. Props: `{exhibit, page}`. */
export function ViewerThumbnailMarker({exhibit, page}) {
  return <PageWorkMarker exhibit={exhibit} page={page} />;
}

/** At the end of an exhibit's row. Props: `{exhibit}`. */
export function ViewerExhibitMarker({exhibit}) {
  return <ExhibitWorkMarker exhibit={exhibit} />;
}
