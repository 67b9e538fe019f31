type KeyPress = { key: string; preventDefault: () => void };

/** In a browser a pressable answers the space bar only as a button. Boxes, radios and tabs are expected to as well. */
export const pressOnSpace = (onPress: () => unknown): object => ({
  onKeyDown(event: KeyPress) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
