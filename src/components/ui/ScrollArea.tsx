import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ScrollIntoViewContext } from '../../hooks/ui/useScrollIntoView';

/** A separate component, because `useScrollToTop` throws outside a navigator. */
function TabPressHandler({ scrollViewRef }: { scrollViewRef: RefObject<ScrollView | null> }): null {
  useScrollToTop(scrollViewRef);
  return null;
}

interface ScrollAreaProps {
  contentStyle?: StyleProp<ViewStyle>;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Makes a press on the selected tab scroll to the top. */
  isInTab?: boolean;
  children: ReactNode;
}

/**
 * A scroll view that keeps the whole focused field above the keyboard. The platforms reveal only
 * the input, which leaves the error below it hidden.
 */
export function ScrollArea({
  contentStyle,
  refreshControl,
  isInTab = false,
  children,
}: ScrollAreaProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  const scrollIntoView = useCallback(
    (view: View) => {
      if (contentRef.current === null) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        // A view that is taller than the viewport shows its top.
        const minOffset = Math.min(top, top + height - viewportHeight);
        if (scrollOffset.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} style={[styles.content, contentStyle]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
      {isInTab && <TabPressHandler scrollViewRef={scrollViewRef} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
