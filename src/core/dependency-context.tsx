import { type Context, createContext, type ReactNode, use } from 'react';

export type ProvideDependency = (children: ReactNode) => ReactNode;

/** Hands one dependency, built outside React, down to the components that use it. */
export interface DependencyContext<Value> {
  readonly bindValue: (value: Value) => ProvideDependency;
  readonly useValue: () => Value;
}

export function createDependencyContext<Value>(name: string): DependencyContext<Value> {
  const ValueContext: Context<Value | undefined> = createContext<Value | undefined>(undefined);
  ValueContext.displayName = name;

  return {
    bindValue: (value) =>
      function provideValue(children) {
        return <ValueContext value={value}>{children}</ValueContext>;
      },
    useValue() {
      const value = use(ValueContext);
      if (value === undefined) throw new Error(`Dependency "${name}" has no provider`);
      return value;
    },
  };
}
