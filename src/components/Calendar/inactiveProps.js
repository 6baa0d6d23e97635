/** Returns the props that hide a mounted but unseen view from screen readers and the keyboard. */
export const getInactiveProps = (isInactive) => ({
  'aria-hidden': isInactive,
  'inert': isInactive,
});
