import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import BookOpen from 'lucide-react-native/icons/book-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {CodeForm} from 'components/SignIn/CodeForm';
import {EmailForm} from 'components/SignIn/EmailForm';
import {advanceLicenceTime} from 'domain/licence';
import {describeLicence} from 'localization/describeLicence';
import strings from 'localization/strings';
import {selectPreviousAccount, selectServerUrl} from 'store/account/selectors';
import {
  sampleOpenRequested,
  selectIsImportingSample,
} from 'store/bundleImport/slice';
import {colors} from 'theme/colors';
import {ServerDialog} from './ServerDialog';
import styles from './styles';

function Heading({title, help}) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color={colors.secondaryText}>{help}</Text>
    </View>
  );
}

function PreviousLicence() {
  const {email, licenceRecord} = useSelector(selectPreviousAccount) ?? {};
  if (!licenceRecord) {
    return null;
  }
  const status = describeLicence(advanceLicenceTime(licenceRecord, Date.now()));
  return (
    <Banner
      icon={KeyRound}
      message={strings.account.previousLicence(email, status)}
      tone="info"
    />
  );
}

function Alternatives({onServerPress}) {
  const dispatch = useDispatch();
  const isImportingSample = useSelector(selectIsImportingSample);
  return (
    <>
      <View style={styles.separator}>
        <View style={styles.rule} />
        <Text color={colors.secondaryText} variant="caption">
          {strings.account.or}
        </Text>
        <View style={styles.rule} />
      </View>
      <Button
        icon={BookOpen}
        isLoading={isImportingSample}
        label={strings.account.trySample}
        onPress={() => dispatch(sampleOpenRequested())}
        style={styles.sampleButton}
      />
      <View style={styles.footer}>
        <Text color={colors.secondaryText} variant="caption">
          {strings.account.noTracking}
        </Text>
        <Touchable onPress={onServerPress} style={styles.link}>
          <Text
            color={colors.secondaryText}
            style={styles.linkText}
            variant="caption">
            {strings.account.firmServer}
          </Text>
        </Touchable>
      </View>
    </>
  );
}

export function SignInPane() {
  const serverUrl = useSelector(selectServerUrl);
  const previousEmail = useSelector(selectPreviousAccount)?.email ?? '';
  const [emailText, setEmailText] = useState(null);
  const [codeRecipient, setCodeRecipient] = useState(null);
  const [isServerDialogOpen, setIsServerDialogOpen] = useState(false);

  if (codeRecipient) {
    return (
      <View style={styles.form}>
        <Heading
          help={strings.account.codeHelp(codeRecipient)}
          title={strings.account.checkEmail}
        />
        <CodeForm email={codeRecipient} serverUrl={serverUrl} />
        <Button
          icon={ArrowLeft}
          label={strings.account.changeEmail}
          onPress={() => setCodeRecipient(null)}
          variant="plain"
        />
      </View>
    );
  }
  return (
    <View style={styles.form}>
      <Heading
        help={
          previousEmail
            ? strings.account.returningHelp
            : strings.account.signInHelp
        }
        title={strings.account.signIn}
      />
      <PreviousLicence />
      <EmailForm
        emailText={emailText ?? previousEmail}
        onChangeText={setEmailText}
        onCodeSent={setCodeRecipient}
        onServerMissing={() => setIsServerDialogOpen(true)}
        serverUrl={serverUrl}
      />
      <Alternatives onServerPress={() => setIsServerDialogOpen(true)} />
      {isServerDialogOpen && (
        <ServerDialog onClose={() => setIsServerDialogOpen(false)} />
      )}
    </View>
  );
}
