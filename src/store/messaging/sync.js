import { combineCleanups } from '../../utils/cleanup.js';
import { watchState } from '../watchState.js';
import { CHANGE_EVENT_NAMES } from './chat.js';
import { receiveChange } from './chats.js';
import { refreshList } from './fetching.js';
import { selectOutbox } from './outbox.js';
import { selectChatsById } from './selectors.js';
import {
  fetchNextStaleChat,
  selectStaleChatId,
  sendNextMessage,
  sendNextReceipt,
} from './syncSteps.js';
import { createSyncTask } from './syncTask.js';

// Events that travel between servers can arrive out of order, so most gaps close without a request.
const GAP_TIMEOUT_MS = 200;

/** Keeps the chats equal to the server's, and sends messages and receipts. Returns the stop function. */
export function startChatSync(store, { socket }) {
  const { dispatch } = store;
  const listTask = createSyncTask(() => dispatch(refreshList()));
  const catchUpTask = createSyncTask(() => dispatch(fetchNextStaleChat()));
  const outboxTask = createSyncTask(() => dispatch(sendNextMessage()));
  const receiptTask = createSyncTask(() => dispatch(sendNextReceipt()));
  const tasks = [listTask, catchUpTask, outboxTask, receiptTask];
  const triggerTasks = () => tasks.forEach((task) => task.trigger());

  const stop = combineCleanups([
    ...tasks.map((task) => task.stop),
    ...CHANGE_EVENT_NAMES.map((eventName) =>
      socket.subscribe(eventName, (change) => dispatch(receiveChange({ eventName, ...change })))
    ),
    socket.subscribe('connect', triggerTasks),
    watchState(store, selectOutbox, outboxTask.trigger),
    watchState(store, selectChatsById, receiptTask.trigger),
    watchState(store, selectStaleChatId, () => catchUpTask.schedule(GAP_TIMEOUT_MS)),
  ]);
  triggerTasks();
  return stop;
}
