import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import Divider from '@components/layout/Divider';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';
import Card from './Card';

/** A card of rows with dividers between them. */
export default function RowGroup({title, variant = 'grouped', children}) {
  return (
    <Stack gap="sm">
      {title && (
        <AppText
          variant="label"
          color="textSecondary"
          role="heading"
          style={styles.title}>
          {title}
        </AppText>
      )}
      <Card variant={variant} style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: {marginStart: SPACING.xs},
  card: {gap: 0, paddingVertical: 0, paddingHorizontal: 14},
});
