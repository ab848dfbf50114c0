import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Screen } from '@/components/ui/Screen';
import type { EditorSteps } from '@/hooks/editor/useEditorSteps';
import { FieldFocusContext } from '@/hooks/editor/usePlanField';
import { spacing } from '@/theme';

import { StepHeading } from './StepHeading';

interface StepScreenProps {
  steps: EditorSteps;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolls to the top for each step, and lets the step's fields scroll to themselves. */
export function StepScreen({ steps, header, footer, children }: StepScreenProps): ReactElement {
  const { step, focusRequest, openStep } = steps;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top - spacing.xs, animated: !isMotionReduced }),
    );
  }

  return (
    <Screen
      header={header}
      footer={footer}
      scrollRef={scrollRef}
      contentStyle={styles.scrollContent}
      isScrollable
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <StepHeading step={step} onOpenStep={openStep} />
        <FieldFocusContext value={{ focusRequest, scrollToView }}>{children}</FieldFocusContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingTop: 0 },
  content: { gap: spacing.md },
});
