import { combineCleanups } from '../../utils/cleanup.js';
import { watchState } from '../watchState.js';
import { getKeyPrefix, readEntries } from './keys.js';

const getSlicePrefix = (userId, retention) => `${getKeyPrefix(userId, retention)}slice/`;
const listRetentions = (userId) => (userId ? ['device', 'cache', 'draft'] : ['device']);

/** Returns the stored state of each slice, by slice name. */
export async function readSlices(storage, userId) {
  const states = await Promise.all(
    listRetentions(userId).map((retention) =>
      readEntries(storage, getSlicePrefix(userId, retention))
    )
  );
  return Object.assign({}, ...states);
}

/** Writes each persistent slice of `modules` whenever it changes. Returns the stop function. */
export function persistSlices(store, writer, userId, modules) {
  const persistSlice = (retention, { name }) =>
    watchState(
      store,
      (state) => state[name],
      (sliceState) => writer.enqueueWrite(getSlicePrefix(userId, retention) + name, sliceState)
    );
  return combineCleanups(
    listRetentions(userId).flatMap((retention) =>
      modules
        .flatMap(({ slices }) => slices?.[retention] ?? [])
        .map((slice) => persistSlice(retention, slice))
    )
  );
}
