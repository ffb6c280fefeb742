import { lazy, type ComponentType, type PropsWithChildren } from 'react';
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

/** `later(() => import('./Page'), 'Page')` loads that export when it is first shown. */
export const later = <Module extends Record<Name, ComponentType<never>>, Name extends keyof Module>(
  load: () => Promise<Module>,
  name: Name,
) => lazy(async () => ({ default: (await load())[name] as ComponentType })) as unknown as Module[Name];
