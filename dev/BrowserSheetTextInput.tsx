import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ReactElement,
  type Ref,
} from 'react';
import { TextInput } from 'react-native';

/** In a browser, the ref of a TextInput is its DOM element. */
type BrowserTextInput = TextInput & Pick<HTMLElement, 'focus'>;

/** A browser's autofocus would scroll the page to an input whose sheet is still sliding in. */
export function BrowserSheetTextInput({
  autoFocus,
  ref,
  ...inputProps
}: ComponentProps<typeof TextInput> & { ref?: Ref<TextInput | null> }): ReactElement {
  const inputRef = useRef<BrowserTextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  useEffect(() => {
    if (autoFocus) inputRef.current?.focus({ preventScroll: true });
  }, [autoFocus]);

  return <TextInput {...inputProps} ref={inputRef} />;
}
