import Row from '@components/layout/Row';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {useLocalizer} from '@providers/LocalizationProvider';

const FEATURE_ICONS = {
  staff: 'account-group-outline',
  reminders: 'bell-ring-outline',
  pay: 'calculator-variant-outline',
  notes: 'note-text-outline',
  export: 'export-variant',
};

export default function ProFeatureList() {
  const {t} = useLocalizer();
  return (
    <Stack gap="md">
      {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
        <Row key={feature}>
          <Icon name={icon} color="primaryText" />
          <AppText weight="medium">{t(`paywall.features.${feature}`)}</AppText>
        </Row>
      ))}
    </Stack>
  );
}
