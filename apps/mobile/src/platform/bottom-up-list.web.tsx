import { useImperativeHandle, useLayoutEffect, useRef, useState, type CSSProperties, type UIEvent } from 'react';
import type { BottomUpListProps } from './bottom-up-list';

// An inverted FlatList turns the page over with a transform, which reverses keys, selection and reading order.
// A reversed column rests at the bottom by itself, and its content stays in order.
const SCROLLER: CSSProperties = {
  flex: '1 1 0',
  display: 'flex',
  flexDirection: 'column-reverse',
  overflow: 'hidden auto',
  overflowAnchor: 'none',
};
const CONTENT: CSSProperties = { flex: 'none', display: 'flex', flexDirection: 'column', position: 'relative' };
const AT_REST_WITHIN = 80;

const rowOf = (scroller: HTMLElement | null, id?: string) => scroller?.querySelector<HTMLElement>(`[data-row="${id}"]`);
const heightFrom = (row: HTMLElement) => (row.parentElement?.offsetHeight ?? 0) - row.offsetTop;

export function BottomUpList<Item extends { id: string }>(props: BottomUpListProps<Item>) {
  const scroller = useRef<HTMLDivElement>(null);
  useImperativeHandle(props.ref, () => ({ scrollToBottom: () => scroller.current?.scrollTo({ top: 0 }) }), []);

  const [startId] = useState(props.startAt);
  useLayoutEffect(() => {
    if (startId) rowOf(scroller.current, startId)?.scrollIntoView({ block: 'center' });
  }, [startId]);

  // Positions count from the bottom, so what is added there would push the reader's place up.
  const lowest = useRef<{ row: HTMLElement; height: number; follows: boolean }>(null);
  const lowestId = props.items[0]?.id;
  const { follows } = props;
  useLayoutEffect(() => {
    const [list, before] = [scroller.current, lowest.current];
    const held = list && before?.row.isConnected && (!before.follows || -list.scrollTop > AT_REST_WITHIN);
    if (held) list.scrollTop -= heightFrom(before.row) - before.height;
    const row = rowOf(list, lowestId);
    lowest.current = row ? { row, height: heightFrom(row), follows } : null;
  }, [lowestId, follows]);

  function scrolled({ currentTarget: { scrollTop, scrollHeight, clientHeight } }: UIEvent) {
    props.onScroll(-scrollTop);
    if (scrollHeight + scrollTop < 2 * clientHeight) props.onNearTop();
  }

  const rows = props.items.map((item, index) => (
    <div key={item.id} data-row={item.id}>
      {props.renderItem(item, index)}
    </div>
  ));
  return (
    <div ref={scroller} role="log" aria-label={props.label} tabIndex={0} style={SCROLLER} onScroll={scrolled}>
      <div style={CONTENT}>
        {props.top}
        {rows.reverse()}
        {props.bottom}
      </div>
    </div>
  );
}
