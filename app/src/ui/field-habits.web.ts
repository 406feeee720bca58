import type { TextInputProps } from 'react-native';

/** Safari lets a field be selected only a moment after its focus. On a slow device the first key comes sooner. */
function selectBeforeFirstKey(input: HTMLInputElement): void {
  const timer = setTimeout(select);
  input.addEventListener('keydown', select);
  function select(): void {
    clearTimeout(timer);
    input.removeEventListener('keydown', select);
    if (document.activeElement === input) input.select();
  }
}

/** `TextInput` selects and blurs in timers, which swallow whatever is typed before they run: "1,2" reads ",2". */
export const habitsOf = ({
  selectTextOnFocus,
  submitBehavior,
  onFocus,
}: TextInputProps): TextInputProps & { blurOnSubmit?: boolean } => ({
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- A browser's `TextInput` knows only this one.
  ...(submitBehavior === 'submit' && { blurOnSubmit: false }),
  selectTextOnFocus: false,
  onFocus(event) {
    onFocus?.(event);
    if (selectTextOnFocus && event.target instanceof HTMLInputElement) selectBeforeFirstKey(event.target);
  },
});
