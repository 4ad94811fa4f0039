import { useCallback, useRef, type PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';
import { Column, FormScreen } from '../components';
import { ScrollToViewContext } from './ScrollTarget';
import { SubmitBar, type SubmitBarProps } from './SubmitBar';

/** A full-screen form with a pinned submit button. Its children are spaced as sections. */
export function FormPage<Values extends FieldValues>({
  children,
  ...submitBar
}: PropsWithChildren<SubmitBarProps<Values>>) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    }
  }, []);

  return (
    <FormScreen scrollRef={scrollRef} footer={<SubmitBar {...submitBar} />}>
      <Column ref={contentRef} collapsable={false} $gap="xl">
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </Column>
    </FormScreen>
  );
}
