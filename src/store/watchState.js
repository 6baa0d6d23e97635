/** Calls `onChange(value, previousValue)` when `selector`'s result changes. Returns unsubscribe. */
export function watchState(store, selector, onChange) {
  let currentValue = selector(store.getState());
  return store.subscribe(() => {
    const previousValue = currentValue;
    currentValue = selector(store.getState());
    if (currentValue !== previousValue) onChange(currentValue, previousValue);
  });
}
