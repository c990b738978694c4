import { type ComponentType, useEffect } from 'react';

export interface FakeComponent<Props> {
  /** Renders nothing, so that it needs no React Native import. */
  readonly Component: ComponentType<Props>;
  readonly isMounted: () => boolean;
  /** Returns the props of the instance that rendered last. Throws when none is mounted. */
  readonly getProps: () => Props;
}

export function createFakeComponent<Props>(componentName: string): FakeComponent<Props> {
  const mountedProps = new Set<Props>();

  function Component(props: Props): null {
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    return null;
  }

  return {
    Component,
    isMounted: () => mountedProps.size > 0,
    getProps: () => {
      const props = [...mountedProps].at(-1);
      if (props === undefined) throw new Error(`${componentName} is not mounted`);
      return props;
    },
  };
}
