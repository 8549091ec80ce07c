// Remembers which control was pressed last, so that a sheet can return the
// screen reader's focus to the control that opened it.
let lastPressedRef = {current: null};

export function setLastPressedRef(controlRef) {
  lastPressedRef = controlRef;
}

export function getLastPressedRef() {
  return lastPressedRef;
}
