import {
  createContext,
  useContext,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
} from 'react';
import type { RefCallBack } from 'react-hook-form';
import { View } from 'react-native';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The form focuses its first invalid field. A field with no text input scrolls into view instead. */
export function ScrollTarget({ fieldRef, children }: PropsWithChildren<{ fieldRef: RefCallBack }>) {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({
    focus() {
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
