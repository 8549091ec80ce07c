import {StyleSheet} from 'react-native';
import {GUTTER, SPACING} from '@constants/theme';

/** `content` is the contentContainerStyle of every scrolling page and list. */
export const pageStyles = StyleSheet.create({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxl,
    paddingHorizontal: GUTTER,
  },
  // A SectionList renders an empty footer per section, which takes a gap too.
  sectionedContent: {gap: SPACING.sm, paddingTop: 0},
});
