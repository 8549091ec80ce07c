import {useEffect, useRef, useState} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import IconButton from '@components/buttons/IconButton';
import {getLastPressedRef} from '@components/buttons/lastPressedControl';
import Row from '@components/layout/Row';
import AppText from '@components/text/AppText';
import {RADII, SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles, useTheme} from '@providers/ThemeProvider';

function moveAccessibilityFocus(elementRef) {
  if (elementRef.current) {
    AccessibilityInfo.sendAccessibilityEvent(elementRef.current, 'focus');
  }
}

/**
 * `sheet` comes from useSheet. `footer` stays in view below the content.
 * `isBusy` disables the content.
 */
export default function Sheet({
  sheet,
  title,
  titleVariant = 'title',
  leading,
  footer,
  isBusy = false,
  children,
}) {
  const styles = useStyles();
  const {t} = useLocalizer();
  const {animationDuration} = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const titleRef = useRef(null);
  const [openerRef] = useState(getLastPressedRef);

  useEffect(() => {
    Keyboard.dismiss();
  }, [sheet.isVisible]);

  const handleHidden = () => {
    moveAccessibilityFocus(openerRef);
    sheet.handleHidden();
  };

  // On iOS, onModalHide fires before the native modal is dismissed.
  const hiddenEvent = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

  return (
    <Modal
      isVisible={sheet.isVisible}
      {...{[hiddenEvent]: handleHidden}}
      onModalShow={() => moveAccessibilityFocus(titleRef)}
      customBackdrop={
        <Pressable
          accessible={false}
          importantForAccessibility="no"
          onPress={sheet.close}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={sheet.close}
      animationInTiming={animationDuration}
      animationOutTiming={animationDuration}
      backdropTransitionInTiming={animationDuration}
      backdropTransitionOutTiming={animationDuration}
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      style={styles.modal}>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={sheet.close}
          style={[
            styles.sheet,
            !sheet.isVisible && styles.closing,
            {
              marginTop: insets.top + SPACING.sm,
              paddingBottom: Math.max(insets.bottom, SPACING.lg),
            },
          ]}>
          <Row style={styles.header}>
            {leading}
            <AppText
              ref={titleRef}
              variant={titleVariant}
              role="heading"
              style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('actions.close')}
              onPress={sheet.close}
            />
          </Row>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isBusy && styles.busy]}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  modal: {margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  keyboardArea: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    marginHorizontal: -1,
    backgroundColor: colors.background,
  },
  // A second tap must not repeat the action while the sheet slides away.
  closing: {pointerEvents: 'none'},
  busy: {opacity: 0.5, pointerEvents: 'none'},
  header: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.sm,
  },
  title: {flex: 1},
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
  },
}));
