import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { UiProvider } from '@/components/ui';
import { HomeCurrency } from '@/lib/format';
import { queryClient } from '@/lib/query';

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
