import { lazy, Suspense, type ComponentType } from 'react';

/** A part of a screen whose code stays out of the first download. If that fails, the screen does without it. */
export function laterPart<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const Part = lazy<ComponentType<Props>>(async () => ({
    default: await load().catch(() => () => null),
  }));
  return function LaterPart(props: Props) {
    return (
      <Suspense>
        <Part {...props} />
      </Suspense>
    );
  };
}
