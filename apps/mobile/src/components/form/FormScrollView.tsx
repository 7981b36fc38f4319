import { minBy } from 'es-toolkit';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GUTTER, SPACING } from '../../constants/layout.constants';

interface FieldFrame {
  top: number;
  height: number;
}

/** Each function returns the clean-up that undoes it. */
interface FieldTracker {
  trackFocusedField: (field: View) => () => void;
  trackInvalidField: (field: View) => () => void;
}

const FieldTrackerContext = createContext<FieldTracker | null>(null);

/** Returns null outside a FormScrollView. */
export function useFieldTracker(): FieldTracker | null {
  return useContext(FieldTrackerContext);
}

function measureField(field: View, content: View): Promise<FieldFrame> {
  return new Promise(resolve => {
    field.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top, height }),
    );
  });
}

interface FormScrollViewProps {
  /** Each increase scrolls to the first invalid field. */
  completedSubmitCount: number;
  children: ReactNode;
}

/** Keeps the focused field, with its label and error, in view as the keyboard shrinks the viewport. */
export function FormScrollView({
  completedSubmitCount,
  children,
}: FormScrollViewProps) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef<FieldFrame>({ top: 0, height: 0 });
  const focusedFieldsRef = useRef(new Set<View>());
  const invalidFieldsRef = useRef(new Set<View>());

  const revealTopmostField = useCallback(
    async (fields: Set<View>) => {
      const content = contentRef.current;
      if (content === null) {
        return;
      }
      const frames = await Promise.all(
        [...fields].map(field => measureField(field, content)),
      );
      const frame = minBy(frames, ({ top }) => top);
      if (frame === undefined) {
        return;
      }
      const viewport = viewportRef.current;
      const minOffset = frame.top + frame.height + SPACING.lg - viewport.height;
      const maxOffset = frame.top - SPACING.lg;
      const offset = Math.min(Math.max(viewport.top, minOffset), maxOffset);
      scrollViewRef.current?.scrollTo({
        y: Math.max(offset, 0),
        animated: !isMotionReduced,
      });
    },
    [isMotionReduced],
  );

  const tracker = useMemo<FieldTracker>(
    () => ({
      trackFocusedField: field => {
        focusedFieldsRef.current.add(field);
        void revealTopmostField(focusedFieldsRef.current);
        return () => focusedFieldsRef.current.delete(field);
      },
      trackInvalidField: field => {
        invalidFieldsRef.current.add(field);
        return () => invalidFieldsRef.current.delete(field);
      },
    }),
    [revealTopmostField],
  );

  useEffect(() => {
    void revealTopmostField(invalidFieldsRef.current);
  }, [completedSubmitCount, revealTopmostField]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        void revealTopmostField(focusedFieldsRef.current);
      }}
      onContentSizeChange={() =>
        void revealTopmostField(focusedFieldsRef.current)
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldTrackerContext value={tracker}>{children}</FieldTrackerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: GUTTER },
});
