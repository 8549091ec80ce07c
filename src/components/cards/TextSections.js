import {StyleSheet} from 'react-native';
import Row from '@components/layout/Row';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import {useLocalizer} from '@providers/LocalizationProvider';
import IconCircle from './IconCircle';

// The icon of each section, in reading order.
const DOCUMENT_SECTIONS = {
  privacy: {
    onDevice: 'cellphone-lock',
    noAccount: 'account-off-outline',
    cloudBackup: 'cloud-outline',
    storeOnly: 'storefront-outline',
    sharing: 'export-variant',
    privateRecord: 'scale-balance',
  },
  terms: {
    purpose: 'notebook-outline',
    subscription: 'autorenew',
    afterPro: 'lock-open-variant-outline',
    responsibility: 'bell-outline',
  },
};

/** Renders the `privacy` statement or the `terms` from the translations. */
export default function TextSections({documentName}) {
  const {t} = useLocalizer();
  return (
    <Stack gap="xl">
      {Object.entries(DOCUMENT_SECTIONS[documentName]).map(([key, icon]) => (
        <Row key={key} style={styles.section}>
          <IconCircle icon={icon} />
          <Stack gap="xs" isFlexible>
            <AppText variant="heading" role="heading">
              {t(`documents.${documentName}.${key}.title`)}
            </AppText>
            <AppText color="textSecondary">
              {t(`documents.${documentName}.${key}.text`)}
            </AppText>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({section: {alignItems: 'flex-start'}});
