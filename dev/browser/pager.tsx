import { useRef, useState, type PointerEvent, type ReactElement } from "react";

import type { PagerProps } from "@/platform/views";

const DRAG_THRESHOLD = 10;
const SWIPE_THRESHOLD = 50;

/** Handles pointer events in the capture phase, because a page's own gestures capture them. */
export function Pager(props: PagerProps): ReactElement {
  const { initialIndex, isScrollEnabled, onIndexChange, children } = props;
  const [index, setIndex] = useState(initialIndex);
  const [dragOffset, setDragOffset] = useState(0);
  const dragStartX = useRef<number | null>(null);
  const hasDragged = useRef(false);
  const visibleIndex = Math.min(index, children.length - 1);

  function startDrag(event: PointerEvent): void {
    dragStartX.current = isScrollEnabled && event.isPrimary ? event.clientX : null;
    hasDragged.current = false;
  }

  function moveDrag(event: PointerEvent): void {
    if (dragStartX.current === null) return;
    const offset = event.clientX - dragStartX.current;
    if (!hasDragged.current && Math.abs(offset) > DRAG_THRESHOLD) {
      hasDragged.current = true;
      // A phone's pager takes over the touch, so the page does not see a tap.
      event.target.dispatchEvent(new window.PointerEvent("pointercancel", event.nativeEvent));
    }
    if (hasDragged.current) setDragOffset(offset);
  }

  function endDrag(event: PointerEvent): void {
    if (dragStartX.current === null) return;
    const offset = event.clientX - dragStartX.current;
    const nextIndex = visibleIndex - Math.sign(offset);
    dragStartX.current = null;
    setDragOffset(0);
    if (Math.abs(offset) > SWIPE_THRESHOLD && children[nextIndex]) {
      setIndex(nextIndex);
      onIndexChange(nextIndex);
    }
  }

  return (
    <div
      data-testid="pager"
      className="pager"
      onPointerDownCapture={startDrag}
      onPointerMoveCapture={moveDrag}
      onPointerUpCapture={endDrag}
      onPointerLeave={endDrag}
      onDragStart={(event) => event.preventDefault()}
      onClickCapture={(event) => hasDragged.current && event.stopPropagation()}
    >
      {children.map((child, pageIndex) => (
        <div
          key={child.key}
          className="pager-page"
          aria-hidden={pageIndex !== visibleIndex}
          style={{
            translate: `calc(${(pageIndex - visibleIndex) * 100}% + ${dragOffset}px)`,
            transition: dragOffset === 0 ? "translate 200ms ease-out" : "none",
          }}
        >
          {child}
        </div>
      ))}
    </div>
  );
}
