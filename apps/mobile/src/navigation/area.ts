import { createElement, lazy, useState, type ComponentType, type PropsWithChildren } from 'react';
import type { Contribution } from '../contributions';
import type { ScreenName, ScreenProps, TabName } from '../destinations';

export type AreaScreens = {
  [Name in ScreenName]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** The address on the website and in links, such as `live/:id`. It must hold no dot. */
    path?: string;
  };
};

/** All that an area adds to the app. Load each component with `later`, which keeps it out of the first download. */
export interface AppArea extends Contribution {
  screens?: AreaScreens;
  /** Reached from Welcome, before sign-in. */
  signedOutScreens?: AreaScreens;
  tabs?: Partial<Record<TabName, ComponentType>>;
  /** Stands before the signed-in app, and renders its children to let the user in. It may also provide a context. */
  gate?: ComponentType<PropsWithChildren>;
}

const loaders = new Map<unknown, () => Promise<unknown>>();

/** `later(() => import('./Page'), 'Page')` loads that export when it is first shown, or preloaded. */
export function later<Module extends Record<Name, ComponentType<never>>, Name extends keyof Module>(
  load: () => Promise<Module>,
  name: Name,
) {
  let loaded: ComponentType | undefined;
  const fetchPart = async () => ({ default: (loaded = (await load())[name] as ComponentType) });
  const Suspending = lazy(fetchPart);
  function Later(props: object) {
    // A preloaded part skips Suspense, whose fallback React would keep up for 300 ms.
    const [Part] = useState(() => loaded ?? Suspending);
    return createElement(Part, props);
  }
  loaders.set(Later, fetchPart);
  return Later as unknown as Module[Name];
}

/** Loads these parts side by side, or all of them. One that fails is tried again when it is shown. */
export const preload = (parts: unknown[] = [...loaders.keys()]) =>
  Promise.allSettled(parts.map(async (part) => loaders.get(part)?.()));
