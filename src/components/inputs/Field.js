import {useEffect, useRef} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useFormScroll} from '@components/forms/FormScrollView';
import Row from '@components/layout/Row';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {useLocalizer} from '@providers/LocalizationProvider';

/** Puts a label above an input, and its error or hint below. */
export default function Field({
  label,
  isOptional,
  isFocused,
  hint,
  error,
  children,
}) {
  const {t} = useLocalizer();
  const formScroll = useFormScroll();
  const fieldRef = useRef(null);

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
      formScroll?.revealError(fieldRef.current);
    }
  }, [error, formScroll]);

  useEffect(() => {
    if (isFocused) {
      formScroll?.trackFocus(fieldRef.current);
      return () => formScroll?.trackFocus(null);
    }
  }, [isFocused, formScroll]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {label && (
        <Row gap="sm" style={styles.labelRow}>
          <AppText variant="heading">{label}</AppText>
          {isOptional && (
            <AppText variant="caption" color="textSecondary">
              {t('fields.optional')}
            </AppText>
          )}
        </Row>
      )}
      {children}
      {error && (
        <Row gap="xs" style={styles.error}>
          <Icon name="alert-circle-outline" size={18} color="dangerText" />
          <AppText variant="caption" color="dangerText">
            {error}
          </AppText>
        </Row>
      )}
      {hint && !error && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {flexWrap: 'wrap', rowGap: 0},
  error: {alignItems: 'flex-start'},
});
