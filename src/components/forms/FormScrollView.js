import {createContext, useContext, useMemo, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {pageStyles} from '@components/layout/pageStyles';
import {SPACING} from '@constants/theme';

const FormScrollContext = createContext(null);

/** Returns `{revealError(field), trackFocus(field)}`, or null in a sheet. */
export function useFormScroll() {
  return useContext(FormScrollContext);
}

/** Keeps the focused field above the keyboard, and scrolls to the first error. */
export default function FormScrollView({children}) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({top: 0, height: 0});
  const focusedFieldRef = useRef(null);

  const formScroll = useMemo(() => {
    let isRevealingError = false;

    function revealField(field) {
      field?.measureLayout(contentRef.current, (left, top, width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + 2 * SPACING.lg - viewport.height;
        const y = Math.min(top, Math.max(viewport.top, minOffset));
        scrollRef.current?.scrollTo({y});
      });
    }

    return {
      revealField,
      trackFocus(field) {
        focusedFieldRef.current = field;
        revealField(field);
      },
      // The fields of one submission call this in the same tick, top first.
      revealError(field) {
        if (!isRevealingError) {
          isRevealingError = true;
          revealField(field);
          Promise.resolve().then(() => {
            isRevealingError = false;
          });
        }
      },
    };
  }, []);

  const handleLayout = ({nativeEvent}) => {
    viewportRef.current.height = nativeEvent.layout.height;
    formScroll.revealField(focusedFieldRef.current);
  };

  const handleScroll = ({nativeEvent}) => {
    viewportRef.current.top = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={handleLayout}
      onScroll={handleScroll}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      style={pageStyles.fill}
      contentContainerStyle={pageStyles.content}>
      <View ref={contentRef} collapsable={false} style={styles.fields}>
        <FormScrollContext value={formScroll}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({fields: {gap: SPACING.lg}});
