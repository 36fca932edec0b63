import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {formatByteSize} from 'localization/format';
import strings from 'localization/strings';
import {
  importCancelled,
  importDismissed,
  sameRevisionConfirmed,
} from 'store/bundleImport/slice';
import {selectMatterId} from 'store/matter/selectors';
import {matterOpenRequested} from 'store/matter/slice';
import {ChangeList} from './ChangeList';
import {CountTiles} from './CountTiles';
import {ImportSteps} from './ImportSteps';

const text = strings.bundleImport;

function ResultActions({matterId}) {
  const dispatch = useDispatch();
  const isMatterOpen = useSelector(selectMatterId) === matterId;
  return (
    <>
      <Button
        label={strings.common.done}
        onPress={() => dispatch(importDismissed())}
        variant={isMatterOpen ? 'accent' : 'outline'}
      />
      {!isMatterOpen && (
        <Button
          label={text.openMatter}
          onPress={() => {
            dispatch(importDismissed());
            dispatch(matterOpenRequested({matterId}));
          }}
          variant="accent"
        />
      )}
    </>
  );
}

function Actions({status, summary}) {
  const dispatch = useDispatch();
  const cancelImport = () => dispatch(importCancelled());
  if (status === 'succeeded') {
    return <ResultActions matterId={summary.matterId} />;
  }
  if (status === 'confirmation') {
    return (
      <>
        <Button label={text.keepCurrent} onPress={cancelImport} />
        <Button
          label={text.replace}
          onPress={() => dispatch(sameRevisionConfirmed())}
          variant="accent"
        />
      </>
    );
  }
  const isCancelling = status === 'cancelling';
  return (
    <Button
      isLoading={isCancelling}
      label={isCancelling ? text.cancelling : strings.common.cancel}
      onPress={cancelImport}
    />
  );
}

function SuccessBanner({message}) {
  return <Banner icon={ShieldCheck} message={message} tone="success" />;
}

function Content({status, summary, steps, currentStep}) {
  if (summary?.outcome === 'unchanged') {
    return <SuccessBanner message={text.unchanged} />;
  }
  const changes = summary?.changes;
  if (status === 'succeeded') {
    const messages = [text.ready, changes && text.workKept];
    return (
      <>
        {changes && <ChangeList changes={changes} />}
        <SuccessBanner message={messages.filter(Boolean).join(' ')} />
      </>
    );
  }
  if (status === 'confirmation') {
    return (
      <>
        <Banner
          icon={TriangleAlert}
          message={`${text.sameRevision(summary.revision)} ${text.workKept}`}
          tone="warning"
        />
        <ChangeList changes={changes} />
      </>
    );
  }
  return (
    <>
      <ImportSteps currentStep={currentStep} steps={steps} />
      {changes && <SuccessBanner message={text.workKept} />}
    </>
  );
}

function getOverline(summary) {
  if (summary.outcome) {
    return text.outcomes[summary.outcome];
  }
  return summary.changes ? text.update : text.newMatter;
}

/** The progress of an import, its question about a repeated revision number, and its result. */
export function BundleDialog({bundleImport, fileName}) {
  const {status, summary} = bundleImport;
  const facts = summary
    ? [text.revision(summary.revision), formatByteSize(summary.byteCount)]
    : [];
  return (
    <Dialog
      actions={<Actions status={status} summary={summary} />}
      maxWidth={560}
      message={[fileName, ...facts].filter(Boolean).join(' · ')}
      overline={summary && getOverline(summary)}
      title={summary?.title ?? text.importing}>
      {summary && <CountTiles summary={summary} />}
      <Content {...bundleImport} />
    </Dialog>
  );
}
