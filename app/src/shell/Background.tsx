import { InsightMaker } from '../features/insights/InsightMaker';
import { usePreloadedScreens } from './deferred';

/** Work that goes on while someone is signed in. Nothing here draws. */
export function Background() {
  usePreloadedScreens();
  return <InsightMaker />;
}
