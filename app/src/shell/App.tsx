import { Today } from '../features/today/Today';

export function App() {
  return <Today />;
}
