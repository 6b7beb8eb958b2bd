import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Height reserved below a field for its hint or error. */
const FIELD_MARGIN = 32;

/**
 * The scrolling part of a form, sheet or dialog. It is only as tall as its content and shrinks for
 * the keyboard, so the buttons after it stay visible. It then scrolls to the focused field.
 * A line marks its lower edge while the content does not fit.
 */
export default function FormScrollView({ contentStyle, children }) {
  const { colors } = useTheme();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedViewRef = useRef(null);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = visibleHeight > 0 && contentHeight - visibleHeight >= 1;

  function handleLayout({ nativeEvent: { layout } }) {
    setVisibleHeight(layout.height);
    if (layout.height >= visibleHeight) return;
    focusedViewRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(top + height + FIELD_MARGIN - layout.height, top);
      scrollViewRef.current?.scrollTo({ y: Math.max(y, 0), animated: false });
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        tabIndex={isScrollable ? 0 : undefined}
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scrollView}
      >
        <View
          ref={contentRef}
          collapsable={false}
          onFocus={({ target }) => (focusedViewRef.current = target)}
          onBlur={() => (focusedViewRef.current = null)}
          style={contentStyle}
        >
          {children}
        </View>
      </ScrollView>
      <View style={[styles.edge, isScrollable && { backgroundColor: colors.divider }]} />
    </>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 }, edge: { height: 1 } });
