import {AddDocumentsDialog} from 'components/AddDocuments/AddDocumentsDialog';
import {RemoveDocumentDialog} from 'components/AddDocuments/RemoveDocumentDialog';
import {ImportDialog} from './ImportDialog';
import {SignInToImportDialog} from './SignInToImportDialog';

/** The dialogs that bring documents onto the tablet. They can appear over any screen. */
export function ImportDialogs() {
  return (
    <>
      <AddDocumentsDialog />
      <RemoveDocumentDialog />
      <ImportDialog />
      <SignInToImportDialog />
    </>
  );
}
