import {StyleSheet} from 'react-native';
import Row from '@components/layout/Row';
import AppText from '@components/text/AppText';

export default function DetailRow({label, value, valueColor}) {
  return (
    <Row accessible gap="sm" style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="caption" weight="semiBold" color={valueColor}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
});
