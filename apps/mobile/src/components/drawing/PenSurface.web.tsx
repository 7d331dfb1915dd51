import type { Contact, PenSurfaceProps } from './contact';

const TIP_BUTTON = 0;
const ERASER_BUTTON = 5;
const SURFACE = { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' } as const;

function contactOf(event: PointerEvent, { left, top }: DOMRect): Contact {
  const { pointerId: id, pointerType: type } = event;
  return {
    id,
    by: type === 'pen' || type === 'mouse' ? type : 'finger',
    x: event.clientX - left,
    y: event.clientY - top,
    pressure: type === 'pen' ? event.pressure : undefined,
    reversed: event.button === ERASER_BUTTON,
  };
}

/** Pointer events tell a pen from the palm beside it, where a pan would average the two. */
export function PenSurface({ contacts, children }: PenSurfaceProps) {
  return (
    <div
      style={SURFACE}
      onPointerDown={({ nativeEvent, currentTarget, button, pointerId }) => {
        if (button !== TIP_BUTTON && button !== ERASER_BUTTON) return;
        currentTarget.setPointerCapture(pointerId);
        contacts.down(contactOf(nativeEvent, currentTarget.getBoundingClientRect()));
      }}
      onPointerMove={({ nativeEvent, currentTarget }) => {
        const box = currentTarget.getBoundingClientRect();
        // A pen reports several times a frame.
        for (const event of [...nativeEvent.getCoalescedEvents(), nativeEvent]) {
          contacts.move(contactOf(event, box));
        }
      }}
      onPointerUp={({ pointerId }) => contacts.up(pointerId)}
      onPointerCancel={({ pointerId }) => contacts.cancel(pointerId)}
      onContextMenu={(event) => event.preventDefault()}
    >
      {children}
    </div>
  );
}
