import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import Card from '@components/cards/Card';
import IconCircle from '@components/cards/IconCircle';
import SummaryRow from '@components/cards/SummaryRow';
import Banner from '@components/feedback/Banner';
import Divider from '@components/layout/Divider';
import Footer from '@components/layout/Footer';
import Row from '@components/layout/Row';
import Screen from '@components/layout/Screen';
import ScrollPage from '@components/layout/ScrollPage';
import AppText from '@components/text/AppText';
import {countLedgerRecords} from '@domain/ledger';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectLedger} from '@redux/selectors/records';
import {selectIsLedgerOpen} from '@redux/selectors/session';

function countAllRecords(ledger) {
  const staffIds = ledger.staff.map(({id}) => id);
  return {staff: staffIds.length, ...countLedgerRecords(ledger, staffIds)};
}

function ComparisonRow({title, current, restored, isHeading = false}) {
  const textProps = isHeading ? {variant: 'label', color: 'textSecondary'} : {};
  return (
    <Row accessible gap="sm">
      <View style={styles.titleCell}>
        <AppText color="textSecondary" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
      </View>
      {[current, restored].map((value, columnIndex) => (
        <View key={columnIndex} style={styles.valueCell}>
          <AppText
            weight="semiBold"
            maxFontSizeMultiplier={1.4}
            isCentered
            {...textProps}>
            {value}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

export default function RestorePreview({header, backup, onCancel, onReplace}) {
  const {t, formatNumber, formatTimestamp} = useLocalizer();
  const isLedgerOpen = useSelector(selectIsLedgerOpen);
  const currentCounts = countAllRecords(useSelector(selectLedger));
  const backupCounts = countAllRecords(backup.records);

  return (
    <Screen header={header}>
      <ScrollPage>
        <Card variant="outlined">
          <SummaryRow
            leading={<IconCircle icon="file-check-outline" tone="success" />}
            title={t('restore.preview.title')}
            subtitle={t('restore.preview.savedAt', {
              time: formatTimestamp(backup.createdAt),
            })}
          />
        </Card>
        <Card>
          <ComparisonRow
            isHeading
            current={t('restore.preview.current')}
            restored={t('restore.preview.inFile')}
          />
          <Divider />
          {Object.keys(backupCounts).map(collection => (
            <ComparisonRow
              key={collection}
              title={t(`collections.${collection}`)}
              current={
                isLedgerOpen ? formatNumber(currentCounts[collection]) : '—'
              }
              restored={formatNumber(backupCounts[collection])}
            />
          ))}
        </Card>
        <Banner tone="warning" message={t('restore.preview.warning')} />
      </ScrollPage>
      <Footer>
        <Button
          variant="outline"
          title={t('actions.cancel')}
          onPress={onCancel}
        />
        <Button title={t('restore.preview.confirm')} onPress={onReplace} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({titleCell: {flex: 3}, valueCell: {flex: 2}});
