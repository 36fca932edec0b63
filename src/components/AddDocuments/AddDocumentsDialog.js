import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {LoadingState} from 'common/LoadingState/LoadingState';
import {StepRow} from 'components/Import/ImportSteps';
import strings from 'localization/strings';
import {
  additionCancelled,
  draftsSubmitted,
  selectLateDocuments,
} from 'store/lateDocuments/slice';
import {DraftEditor} from './DraftEditor';

const text = strings.lateDocuments;

function ErrorBanner({message}) {
  return <Banner icon={CircleAlert} message={message} tone="error" />;
}

function Content({status, drafts, rejectedFiles, progress, saveFailure}) {
  if (status === 'reading') {
    return <LoadingState message={text.reading} />;
  }
  if (status === 'saving') {
    return <StepRow isActive progress={progress} step="index" />;
  }
  return (
    <>
      {saveFailure && <ErrorBanner message={saveFailure} />}
      {rejectedFiles.map(({fileName, code}, index) => (
        <ErrorBanner key={index} message={text.rejections[code](fileName)} />
      ))}
      {drafts.length > 0 && <DraftEditor drafts={drafts} />}
    </>
  );
}

export function AddDocumentsDialog() {
  const dispatch = useDispatch();
  const lateDocuments = useSelector(selectLateDocuments);
  const {status, matterTitle, drafts} = lateDocuments;
  if (status === 'idle') {
    return null;
  }
  const hasDrafts = drafts.length > 0;
  return (
    <Dialog
      actions={
        <>
          <Button
            label={strings.common.cancel}
            onPress={() => dispatch(additionCancelled())}
          />
          {hasDrafts && (
            <Button
              isLoading={status === 'saving'}
              label={text.submit(drafts.length)}
              onPress={() => dispatch(draftsSubmitted())}
              variant="accent"
            />
          )}
        </>
      }
      maxWidth={680}
      message={hasDrafts && text.explanation}
      overline={matterTitle}
      title={text.add}>
      <Content {...lateDocuments} />
    </Dialog>
  );
}
