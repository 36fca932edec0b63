import {useState} from 'react';
import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {useServices} from 'hooks/useServices';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {colors} from 'theme/colors';
import styles from './styles';

const text = strings.lateDocuments;

export function DraftPreview({draft}) {
  const {PdfPreview} = useServices();
  const {isNarrow} = useWindowLayout();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={[styles.preview, isNarrow && styles.narrowPreview]}>
      <View
        accessible
        aria-label={text.preview(draft.fileName)}
        role="img"
        style={styles.page}>
        {hasFailed ? (
          <Text variant="caption">{text.previewFailed}</Text>
        ) : (
          <PdfPreview
            onError={() => setHasFailed(true)}
            path={draft.path}
            style={styles.pdf}
          />
        )}
      </View>
      <Text color={colors.secondaryText} variant="caption">
        {text.pageCount(draft.pageCount)}
      </Text>
    </View>
  );
}
