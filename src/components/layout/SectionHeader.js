import {StyleSheet} from 'react-native';
import CountPill from '@components/feedback/CountPill';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';
import Row from './Row';

export default function SectionHeader({title, count}) {
  return (
    <Row gap="sm" style={styles.header}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {count > 0 && <CountPill count={count} />}
    </Row>
  );
}

const styles = StyleSheet.create({header: {marginTop: SPACING.xs}});
