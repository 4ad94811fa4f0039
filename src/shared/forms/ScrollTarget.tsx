import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import type { RefCallBack } from 'react-hook-form';
import { View, type TextInput } from 'react-native';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollTargetProps extends PropsWithChildren {
  fieldRef: RefCallBack;
  inputRef?: RefObject<TextInput | null>;
}

/** The form focuses its first invalid field, which scrolls to the top so that its error is in view. */
export function ScrollTarget({ fieldRef, inputRef, children }: ScrollTargetProps) {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({
    focus() {
      inputRef?.current?.focus();
      if (viewRef.current) {
        scrollToView?.(viewRef.current);
      }
    },
  }));
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
