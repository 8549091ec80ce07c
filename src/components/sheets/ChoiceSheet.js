import {StyleSheet, View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import RowGroup from '@components/cards/RowGroup';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {SPACING} from '@constants/theme';
import Sheet from './Sheet';
import {useSheet} from './useSheet';

/** `options` are `{value, title}`. `onSelect` runs after the sheet has closed. */
export default function ChoiceSheet({
  title,
  options,
  value,
  onSelect,
  onClosed,
}) {
  const sheet = useSheet(onClosed);
  return (
    <Sheet sheet={sheet} title={title}>
      <View role="radiogroup">
        <RowGroup variant="filled">
          {options.map(option => (
            <Touchable
              key={option.value}
              role="radio"
              label={option.title}
              aria-checked={option.value === value}
              onPress={() => sheet.closeThen(() => onSelect(option.value))}
              style={styles.option}>
              <Icon
                name={
                  option.value === value ? 'radiobox-marked' : 'radiobox-blank'
                }
                color={option.value === value ? 'primaryText' : 'textSecondary'}
              />
              <AppText weight="medium">{option.title}</AppText>
            </Touchable>
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 14,
  },
});
