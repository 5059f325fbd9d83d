import { lazy, Suspense, type ComponentType } from 'react';

/** A part of a screen whose code stays out of the first download. If that fails, `Instead` shows, or nothing. */
export function laterPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Instead: ComponentType<Props> = () => null,
) {
  const Part = lazy<ComponentType<Props>>(async () => ({ default: await load().catch(() => Instead) }));
  return function LaterPart(props: Props) {
    return (
      <Suspense>
        <Part {...props} />
      </Suspense>
    );
  };
}
