import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import ReadOnlyBanner from '@components/feedback/ReadOnlyBanner';
import Footer from '@components/layout/Footer';
import {pageStyles} from '@components/layout/pageStyles';
import Stack from '@components/layout/Stack';
import {selectIsAllowed} from '@redux/selectors/staff';

/**
 * The layout of a segment: `header`, a virtualised list, and pinned `buttons`.
 * With `staffId`, a read-only notice takes the place of `banner` when needed.
 */
export default function SegmentList({
  staffId,
  banner,
  header,
  emptyState,
  buttons,
  ...listProps
}) {
  const isReadOnly = useSelector(
    state =>
      Boolean(staffId) && !selectIsAllowed(state, 'editRecords', staffId),
  );
  const listHeader = (
    <Stack gap="md">
      {isReadOnly ? <ReadOnlyBanner /> : banner}
      {header}
    </Stack>
  );

  return (
    <>
      <FlatList
        initialNumToRender={6}
        windowSize={5}
        {...listProps}
        ListHeaderComponent={isReadOnly || banner || header ? listHeader : null}
        ListEmptyComponent={<Stack style={styles.empty}>{emptyState}</Stack>}
        style={pageStyles.fill}
        contentContainerStyle={pageStyles.content}
      />
      <Footer>{buttons}</Footer>
    </>
  );
}

const styles = StyleSheet.create({empty: {flexGrow: 1}});
