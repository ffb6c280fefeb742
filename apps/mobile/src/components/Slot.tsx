import { Suspense, use, type ComponentType } from 'react';
import { ContributionsContext, type SlotProps } from '../contributions';

/** Shows what every area has put in this place. */
export function Slot<Name extends keyof SlotProps>({ of, props }: { of: Name; props?: SlotProps[Name] }) {
  return use(ContributionsContext).map(({ slots }, index) => {
    const Part = slots?.[of] as ComponentType<object> | undefined;
    return (
      Part && (
        <Suspense key={index}>
          <Part {...(props as object)} />
        </Suspense>
      )
    );
  });
}
