import {memo} from 'react';
import {StyleSheet} from 'react-native';
import IconButton from '@components/buttons/IconButton';
import Card from '@components/cards/Card';
import {useRecordDeletion} from '@components/forms/useRecordDeletion';
import Row from '@components/layout/Row';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';

/** `onEdit({note})` is null when notes are read-only. Deleting is always allowed. */
function NoteCard({note, onEdit, throttleDeletion}) {
  const {t, formatDate, formatList} = useLocalizer();
  const handleDelete = useRecordDeletion('evaluationNotes', note);
  const date = formatDate(note.date);

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Stack isFlexible>
          <AppText variant="heading">{date}</AppText>
        </Stack>
        {onEdit && (
          <IconButton
            icon="pencil-outline"
            size={20}
            color="primaryText"
            label={formatList([t('notes.edit'), date])}
            onPress={() => onEdit({note})}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          size={20}
          color="textSecondary"
          label={formatList([t('notes.delete'), date])}
          onPress={() => throttleDeletion(handleDelete)}
        />
      </Row>
      <AppText selectable isUserText>
        {note.text}
      </AppText>
    </Card>
  );
}

export default memo(NoteCard);

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: SPACING.xs},
  header: {gap: 0, marginEnd: -SPACING.md},
});
