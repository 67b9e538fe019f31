/** A no-op on native platforms, where `Modal` receives the back button through `onRequestClose`. */
export const useBrowserBack: (isEnabled: boolean, onBack: () => void) => void = () => undefined;
