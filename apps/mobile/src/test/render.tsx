import { QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { UiProvider } from '@/components/ui';
import { HomeCurrency } from '@/lib/format';
import { queryClient } from '@/lib/query';

// A module is compiled at its first use, which on a cold cache can fall within a wait.
configure({ asyncUtilTimeout: 15_000 });

export function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <HomeCurrency value="CNY">
        <UiProvider>{children}</UiProvider>
      </HomeCurrency>
    </QueryClientProvider>
  );
}

export const renderInApp = (element) => render(element, { wrapper: Providers });

/** Presses the topmost button of this name, once there is one. */
export async function press(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => void fireEvent.press(buttons.at(-1)));
}
