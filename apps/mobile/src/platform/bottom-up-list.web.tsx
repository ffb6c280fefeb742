import { Fragment, useImperativeHandle, useLayoutEffect, useRef, type CSSProperties, type UIEvent } from 'react';
import type { BottomUpListProps } from './bottom-up-list';

// An inverted FlatList turns the page over with a transform, which reverses keys, selection and reading order.
// A reversed column rests at the bottom by itself, and its content stays in order.
const SCROLLER: CSSProperties = {
  flex: '1 1 0',
  display: 'flex',
  flexDirection: 'column-reverse',
  overflow: 'hidden auto',
};
const CONTENT: CSSProperties = { flex: 'none', display: 'flex', flexDirection: 'column' };

export function BottomUpList<Item extends { id: string }>(props: BottomUpListProps<Item>) {
  const scroller = useRef<HTMLDivElement>(null);
  useImperativeHandle(props.ref, () => ({ scrollToBottom: () => scroller.current?.scrollTo({ top: 0 }) }), []);

  // A browser holds the reader's place everywhere but at the very bottom.
  function holdPlace() {
    if (!props.follows && scroller.current?.scrollTop === 0) scroller.current.scrollTop = -1;
  }
  useLayoutEffect(holdPlace);

  function scrolled({ currentTarget: { scrollTop, scrollHeight, clientHeight } }: UIEvent) {
    holdPlace();
    props.onScroll(-scrollTop);
    if (scrollHeight + scrollTop < 2 * clientHeight) props.onNearTop();
  }

  return (
    <div ref={scroller} role="log" aria-label={props.label} tabIndex={0} style={SCROLLER} onScroll={scrolled}>
      <div style={CONTENT}>
        {props.top}
        {props.items.map((item, index) => <Fragment key={item.id}>{props.renderItem(item, index)}</Fragment>).reverse()}
        {props.bottom}
      </div>
    </div>
  );
}
