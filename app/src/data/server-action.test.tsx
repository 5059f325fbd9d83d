import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useServerAction } from './server-action';

test('two presses before the next render send once, and a failure can be tried again', async () => {
  const client = new QueryClient();
  const send = jest.fn().mockRejectedValue(new Error('Refused'));
  const { result } = renderHook(() => useServerAction(send), {
    wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
  });
  result.current.run();
  result.current.run();
  await waitFor(() => expect(result.current.error).not.toBeNull());
  expect(send).toHaveBeenCalledTimes(1);
  result.current.run();
  await waitFor(() => expect(send).toHaveBeenCalledTimes(2));
});
