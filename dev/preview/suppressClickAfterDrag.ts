const DRAG_THRESHOLD_PX = 16;

/** A browser ends a mouse drag with a click. A swipe on a phone has no tap. */
export const suppressClickAfterDrag = (): void => {
  let startX = 0;
  const recordStart = (event: MouseEvent): void => {
    startX = event.clientX;
  };
  const filterClick = (event: MouseEvent): void => {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && Math.abs(event.clientX - startX) > DRAG_THRESHOLD_PX)
      event.stopPropagation();
  };
  document.addEventListener('pointerdown', recordStart, { capture: true });
  document.addEventListener('click', filterClick, { capture: true });
};
