/** Resolves as soon as `predicate` holds for the state of `store`. */
export function waitForState(store, predicate) {
  return new Promise(resolve => {
    const checkState = () => {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
